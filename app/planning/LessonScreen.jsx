import Paragraphs from '../../components/base/Paragraphs';
import Picture from '../../components/base/Picture';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import { CATALOGUE } from '../../content/catalogue';
import { findLesson } from '../../training/planning/foundations';

const LessonScreen = ({ navigation, route }) => {
    const { foundationsNumber, equipment, precedesSession } = route.params;
    const lesson = findLesson(CATALOGUE, foundationsNumber, equipment);
    return (
        <Screen
            overline={`Lesson ${foundationsNumber} of ${CATALOGUE.foundations.length}`}
            title={lesson.title}
            onBack={navigation.goBack}
            footer={
                precedesSession && <Button label="Begin the session" onPress={() => navigation.replace('Session')} />
            }
        >
            <Picture imageKey={lesson.imageKey} />
            <Paragraphs paragraphs={lesson.paragraphs} />
        </Screen>
    );
};

export default LessonScreen;
