import { StyleSheet } from 'react-native';
import Heading from '../../components/base/Heading';
import Paragraphs from '../../components/base/Paragraphs';
import Text from '../../components/base/Text';
import TextList from '../../components/base/TextList';
import Touchable from '../../components/base/Touchable';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import Notice from '../../components/feedback/Notice';
import Card from '../../components/layout/Card';
import ListGroup from '../../components/layout/ListGroup';
import MediaRow from '../../components/layout/MediaRow';
import Screen from '../../components/layout/Screen';
import SectionTitle from '../../components/layout/SectionTitle';
import { SPACE } from '../../constants/theme';
import { ARTICLES, TOPIC_LABELS } from '../../content/articles';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../context/useAction';

const ArticleScreen = ({ navigation, route }) => {
    const article = ARTICLES.find(({ id }) => id === route.params.articleId);
    const sourceLink = useAction(useServices().system.openUrl);

    return (
        <Screen
            overline={`${TOPIC_LABELS[article.topic]} · ${article.minutes} min read`}
            title={article.title}
            onBack={navigation.goBack}
        >
            <Notice message="This is general information. Decisions about your health belong with you and your clinician." />
            <Paragraphs paragraphs={article.body.split('\n\n')} />
            <Card background="clayWash">
                <Heading variant="strong" color="clay">
                    See a clinician if
                </Heading>
                <TextList items={article.seeClinicianIf} />
            </Card>
            <Card background="accentWash">
                <Heading variant="strong" color="accent">
                    One thing to try
                </Heading>
                <Text>{article.tryThis}</Text>
            </Card>
            <Card>
                <Heading variant="strong">Questions for your clinician</Heading>
                <TextList items={article.questions} />
            </Card>
            <SectionTitle>Sources</SectionTitle>
            <ErrorNotice error={sourceLink.error} fallback="That link could not be opened." />
            <ListGroup>
                {article.sources.map(({ title, publisher, url }) => (
                    <Touchable key={url} role="link" onPress={() => sourceLink.run(url)} style={styles.source}>
                        <MediaRow title={publisher} detail={title} trailingIcon="open-outline" />
                    </Touchable>
                ))}
            </ListGroup>
        </Screen>
    );
};

const styles = StyleSheet.create({ source: { paddingVertical: SPACE.m } });

export default ArticleScreen;
