const createPanelPicture = ({ description, woman }, { pose, ...fields }) => ({
    description,
    woman,
    motion: 'hold',
    start: pose,
    end: pose,
    ...fields,
});

/** The picture that each panel of the still is drawn from: `picture`, unless `startPanel` or `endPanel` replaces it. */
export const listPanelPictures = (picture) =>
    [picture.startPanel, picture.endPanel].map((panel) => (panel ? createPanelPicture(picture, panel) : picture));
