import { toggleItem } from '../../utils/arrays';

/** "None" and the other equipment types exclude each other. */
export const toggleEquipment = (equipment, type) => {
    const compatibleTypes = equipment.filter((other) => (other === 'none') === (type === 'none'));
    return toggleItem(compatibleTypes, type);
};

export const hasDumbbells = (equipment) => equipment.includes('dumbbells') || equipment.includes('gym');

/** The profile as one session sees it. Away from her kit, the dumbbells are not her own, so the default ladder applies. */
export const applySessionEquipment = (profile, { equipment, isAway }) => ({
    ...profile,
    equipment: equipment ?? profile.equipment,
    ownedWeights: isAway ? null : profile.ownedWeights,
});

/** The PlanningContext for a session on `awayEquipment`, or on her own kit when that is null. */
export const applyAwayEquipment = (context, awayEquipment) => ({
    ...context,
    profile: applySessionEquipment(context.profile, { equipment: awayEquipment, isAway: awayEquipment !== null }),
});
