import { useTheme } from '../../context/ThemeContext';
import Icon from '../base/Icon';
import Text from '../base/Text';
import Column from './Column';
import Row from './Row';

/** A title and its detail between a decorative `leading` element and an icon. Large text gets the leading's room. */
const MediaRow = ({ leading, title, titleColor, detail, trailingIcon, trailingColor = 'inkSoft', children }) => {
    const { isLargeText } = useTheme();
    return (
        <Row>
            {!isLargeText && leading}
            <Column isFlexible>
                <Text variant="strong" color={titleColor}>
                    {title}
                </Text>
                {detail ? (
                    <Text variant="small" color="inkSoft">
                        {detail}
                    </Text>
                ) : null}
                {children}
            </Column>
            {trailingIcon && <Icon name={trailingIcon} color={trailingColor} />}
        </Row>
    );
};

export default MediaRow;
