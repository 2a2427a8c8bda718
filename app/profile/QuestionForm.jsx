import Text from '../../components/base/Text';

/** The body of one profile question, shared by Onboarding and Settings. */
const QuestionForm = ({ question, ...fieldProps }) => (
    <>
        <Text color="inkSoft">{question.hint}</Text>
        <question.Fields label={question.title} {...fieldProps} />
    </>
);

export default QuestionForm;
