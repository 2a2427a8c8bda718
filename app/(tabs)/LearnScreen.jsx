import { useState } from 'react';
import IconBadge from '../../components/base/IconBadge';
import Text from '../../components/base/Text';
import FilterChips from '../../components/controls/FilterChips';
import IconButton from '../../components/controls/IconButton';
import SearchField from '../../components/controls/SearchField';
import EmptyState from '../../components/feedback/EmptyState';
import LinkCard from '../../components/layout/LinkCard';
import ListScreen from '../../components/layout/ListScreen';
import { ARTICLES, TOPIC_LABELS } from '../../content/articles';
import { searchArticles } from '../../content/articles/searchArticles';
import { formatCount } from '../../utils/text';

const NO_FILTERS = { query: '', topic: null };

const TOPIC_BADGES = {
    bone: { icon: 'footsteps', tone: 'clay' },
    muscle: { icon: 'barbell', tone: 'accent' },
    protein: { icon: 'restaurant', tone: 'ochre' },
    sleep: { icon: 'moon', tone: 'plum' },
    hrt: { icon: 'medkit', tone: 'accent' },
    hotFlashes: { icon: 'thermometer', tone: 'clay' },
};

const LearnScreen = ({ navigation }) => {
    const [filters, setFilters] = useState(NO_FILTERS);
    const articles = searchArticles(ARTICLES, filters);

    const renderArticle = ({ item: { id, topic, title, summary, minutes } }) => (
        <LinkCard
            leading={<IconBadge {...TOPIC_BADGES[topic]} />}
            title={title}
            detail={summary}
            trailingIcon={null}
            onPress={() => navigation.navigate('Article', { articleId: id })}
        >
            <Text variant="label" color={TOPIC_BADGES[topic].tone}>
                {TOPIC_LABELS[topic]} · {minutes} min read
            </Text>
        </LinkCard>
    );

    return (
        <ListScreen
            hasTabBar
            overline={formatCount(articles.length, 'short read')}
            title="Learn"
            action={
                <IconButton
                    icon="hand-left-outline"
                    label="When to stop"
                    onPress={() => navigation.navigate('Safety', { topic: 'warningSigns' })}
                />
            }
            data={articles}
            renderItem={renderArticle}
            initialNumToRender={5}
            ListEmptyComponent={
                <EmptyState
                    icon="search"
                    title="Nothing matches"
                    message="Try another word, or another topic."
                    actionLabel="Show all articles"
                    onAction={() => setFilters(NO_FILTERS)}
                />
            }
        >
            <SearchField
                label="Search articles"
                query={filters.query}
                onChange={(query) => setFilters({ ...filters, query })}
            />
            <FilterChips
                label="Topic"
                allLabel="All"
                labels={TOPIC_LABELS}
                value={filters.topic}
                onChange={(topic) => setFilters({ ...filters, topic })}
            />
        </ListScreen>
    );
};

export default LearnScreen;
