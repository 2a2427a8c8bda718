import { Fragment } from 'react';
import Paragraphs from '../../components/base/Paragraphs';
import Screen from '../../components/layout/Screen';
import SectionTitle from '../../components/layout/SectionTitle';
import { PRIVACY_POLICY, TERMS_OF_USE } from '../../content/legal';

const DOCUMENTS = { privacy: PRIVACY_POLICY, terms: TERMS_OF_USE };

const LegalScreen = ({ navigation, route }) => {
    const { title, sections } = DOCUMENTS[route.params.documentKey];
    return (
        <Screen overline="Oakrise" title={title} onBack={navigation.goBack}>
            {sections.map(({ heading, paragraphs }) => (
                <Fragment key={heading}>
                    <SectionTitle>{heading}</SectionTitle>
                    <Paragraphs paragraphs={paragraphs} />
                </Fragment>
            ))}
        </Screen>
    );
};

export default LegalScreen;
