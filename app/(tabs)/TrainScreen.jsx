import { useCallback } from 'react';
import IconBadge from '../../components/base/IconBadge';
import QueryResult from '../../components/feedback/QueryResult';
import LinkCard from '../../components/layout/LinkCard';
import { CATALOGUE } from '../../content/catalogue';
import { useProfile, useStores, useToday } from '../../context/StoresContext';
import { useQuery } from '../../context/useQuery';
import { isMainTrackOffered } from '../../training/planning/foundations';
import AddSessionHeader from '../history/AddSessionHeader';
import SessionListScreen from '../history/SessionListScreen';
import FoundationsPath from '../planning/FoundationsPath';
import MainTrackOffer from '../planning/MainTrackOffer';
import TodayCard from '../planning/TodayCard';

const TrainScreen = ({ navigation }) => {
    const { plan } = useStores();
    const today = useToday();
    const isOnFoundations = useProfile().track === 'foundations';
    const contextQuery = useQuery(useCallback(() => plan.loadContext(today), [plan, today]));

    return (
        <SessionListScreen hasTabBar overline={isOnFoundations ? 'Foundations track' : 'Main track'} title="Train">
            <QueryResult query={contextQuery} placeholderHeight={480}>
                {(context) => (
                    <>
                        {isMainTrackOffered(context) && <MainTrackOffer />}
                        <TodayCard context={context} />
                        {isOnFoundations && <FoundationsPath context={context} />}
                    </>
                )}
            </QueryResult>
            <LinkCard
                leading={<IconBadge icon="search" />}
                title="Exercise library"
                detail={`${CATALOGUE.exercises.length} movements, each with a picture`}
                onPress={() => navigation.navigate('Library')}
            />
            <AddSessionHeader />
        </SessionListScreen>
    );
};

export default TrainScreen;
