import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import Column from './Column';
import ListSeparator from './ListSeparator';
import { useScrollProps } from './Screen';
import ScreenFrame from './ScreenFrame';
import ScreenHeader from './ScreenHeader';

/** A screen whose content is a virtualized list. `children` go between the title and the list. */
const ListScreen = ({ overline, title, action, onBack, footer, hasTabBar, children, ...listProps }) => {
    const scrollProps = useScrollProps({ hasTabBar, hasFooter: Boolean(footer), gap: 0 });
    const header = (
        <Column gap="m" style={styles.header}>
            <ScreenHeader overline={overline} title={title} action={action} />
            {children}
        </Column>
    );
    return (
        <ScreenFrame onBack={onBack} footer={footer}>
            <FlatList
                ListHeaderComponent={header}
                ItemSeparatorComponent={ListSeparator}
                windowSize={7}
                {...scrollProps}
                {...listProps}
            />
        </ScreenFrame>
    );
};

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.m } });

export default ListScreen;
