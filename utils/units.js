const KG_PER_LB = 0.45359237;

export const convertToKg = (value, units) => (units === 'lb' ? value * KG_PER_LB : value);

export const convertFromKg = (kg, units) => (units === 'lb' ? kg / KG_PER_LB : kg);
