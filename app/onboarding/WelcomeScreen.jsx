import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Heading from '../../components/base/Heading';
import Text from '../../components/base/Text';
import Button from '../../components/controls/Button';
import SubmitButton from '../../components/controls/SubmitButton';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Screen from '../../components/layout/Screen';
import { SPACE } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';

const WelcomeScreen = ({ navigation }) => {
    const acceptance = useSubmit(useStores().profile.acceptDisclaimer);
    return (
        <Screen footer={<SubmitButton label="I understand" submission={acceptance} />}>
            <Column gap="m" style={styles.hero}>
                <View aria-hidden>
                    <Image source={require('../../assets/brand/mark.png')} accessibilityLabel="" style={styles.mark} />
                </View>
                <Heading level={1} variant="figure">
                    Oakrise
                </Heading>
                <Text color="inkSoft" isCentered>
                    Strength for muscle and bone, through menopause and beyond, fitted to the energy you have today.
                </Text>
            </Column>
            <Card>
                <Heading variant="strong">Before you start</Heading>
                <Text>
                    Oakrise gives general fitness information, not medical advice. Please see a physician before you
                    begin, and stop if anything hurts or feels wrong.
                </Text>
                <Button
                    label="When to ask a clinician first"
                    variant="secondary"
                    onPress={() => navigation.navigate('Safety', { topic: 'screening' })}
                />
            </Card>
            <Text variant="small" color="inkSoft" isCentered>
                No account and no ads. Your records stay on this phone.
            </Text>
        </Screen>
    );
};

const styles = StyleSheet.create({
    hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACE.m },
    mark: { width: 88, height: 88 },
});

export default WelcomeScreen;
