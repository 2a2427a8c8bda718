import QueryResult from '../feedback/QueryResult';
import Screen from './Screen';

/** Stands for a screen whose query has no data yet, or has failed. */
const PendingScreen = ({ query, ...screenProps }) => (
    <Screen {...screenProps}>
        <QueryResult query={query}>{() => null}</QueryResult>
    </Screen>
);

export default PendingScreen;
