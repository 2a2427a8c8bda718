import { StyleSheet } from 'react-native';
import Heading from '../../components/base/Heading';
import Text from '../../components/base/Text';
import Chip from '../../components/controls/Chip';
import IconButton from '../../components/controls/IconButton';
import Input from '../../components/controls/Input';
import FieldError from '../../components/feedback/FieldError';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import BandSwatch from '../../components/session/BandSwatch';
import { BAND_SWATCHES } from '../../constants/domain';
import { LIMITS } from '../../constants/limits';
import { validateBandName } from '../../training/profileAnswers';
import { capitalize } from '../../utils/text';

const BandsCard = ({ bands, onChange }) => {
    const unusedColors = Object.keys(BAND_SWATCHES).filter((color) => !bands.some((band) => band.color === color));

    const renderBand = (band, index) => {
        const error = validateBandName(band.name);
        const otherBands = bands.filter((other) => other !== band);
        const insertAt = (newIndex, newBand) =>
            onChange([...otherBands.slice(0, newIndex), newBand, ...otherBands.slice(newIndex)]);
        return (
            <Column key={index} gap="xs">
                <Row gap="s">
                    <BandSwatch color={band.color} />
                    <Input
                        label={`Band ${index + 1} name`}
                        value={band.name}
                        isInvalid={Boolean(error)}
                        onChangeText={(name) => insertAt(index, { ...band, name })}
                        style={styles.name}
                    />
                    <IconButton
                        icon="arrow-up"
                        label={`Move ${band.name} band lighter`}
                        disabled={index === 0}
                        onPress={() => insertAt(index - 1, band)}
                    />
                    <IconButton
                        icon="close"
                        label={`Remove ${band.name} band`}
                        disabled={bands.length === LIMITS.bandCount.min}
                        onPress={() => onChange(otherBands)}
                    />
                </Row>
                <FieldError message={error} />
            </Column>
        );
    };

    return (
        <Card>
            <Heading variant="strong">Bands, lightest first</Heading>
            <Text variant="small" color="inkSoft">
                Colours differ between brands. Put yours in order, and rename them if you like.
            </Text>
            {bands.map(renderBand)}
            {bands.length < LIMITS.bandCount.max && (
                <>
                    <Text variant="strong">Add a band</Text>
                    <Row gap="s" isWrapping>
                        {unusedColors.map((color) => (
                            <Chip
                                key={color}
                                role="button"
                                label={capitalize(color)}
                                aria-label={`Add ${color} band`}
                                leading={<BandSwatch color={color} />}
                                onPress={() => onChange([...bands, { name: capitalize(color), color }])}
                            />
                        ))}
                    </Row>
                </>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({ name: { flex: 1 } });

export default BandsCard;
