import Heading from '../../components/base/Heading';
import Text from '../../components/base/Text';
import TextList from '../../components/base/TextList';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import { SCREENING_ADVICE, WARNING_SIGNS } from '../../content/warningSigns';

const TOPICS = {
    warningSigns: { overline: 'Most urgent first', title: 'When to stop', sections: WARNING_SIGNS },
    screening: { overline: 'Before you start', title: 'When to ask first', sections: SCREENING_ADVICE },
};

const SafetyScreen = ({ navigation, route }) => {
    const { sections, ...header } = TOPICS[route.params.topic];
    return (
        <Screen onBack={navigation.goBack} {...header}>
            {sections.map(({ id, action, signs, note }, index) => (
                <Card key={id} background={index === 0 ? 'clayWash' : 'card'}>
                    <Heading>{action}</Heading>
                    <TextList items={signs} />
                    <Text color="inkSoft">{note}</Text>
                </Card>
            ))}
        </Screen>
    );
};

export default SafetyScreen;
