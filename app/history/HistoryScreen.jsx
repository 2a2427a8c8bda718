import SessionListScreen from './SessionListScreen';

const HistoryScreen = ({ navigation }) => (
    <SessionListScreen overline="Newest first" title="Past sessions" onBack={navigation.goBack} />
);

export default HistoryScreen;
