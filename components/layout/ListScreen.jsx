import { FlatList } from 'react-native';
import Column from './Column';
import { useScrollProps } from './Screen';
import ScreenFrame from './ScreenFrame';
import ScreenHeader from './ScreenHeader';

/** A screen whose content is a virtualized list. `children` go between the title and the list. */
const ListScreen = ({ overline, title, action, onBack, footer, hasTabBar, children, ...listProps }) => {
    const scrollProps = useScrollProps({ hasTabBar, hasFooter: Boolean(footer) });
    const header = (
        <Column gap="m">
            <ScreenHeader overline={overline} title={title} action={action} />
            {children}
        </Column>
    );
    return (
        <ScreenFrame onBack={onBack} footer={footer}>
            <FlatList ListHeaderComponent={header} windowSize={7} {...scrollProps} {...listProps} />
        </ScreenFrame>
    );
};

export default ListScreen;
