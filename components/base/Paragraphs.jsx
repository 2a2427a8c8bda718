import Text from './Text';

const Paragraphs = ({ paragraphs }) => paragraphs.map((paragraph) => <Text key={paragraph}>{paragraph}</Text>);

export default Paragraphs;
