// Angles are degrees clockwise from 12 o'clock, on a circle of `radius` around (center, center).

export const getPointOnCircle = ({ center, radius }, angle) => {
    'worklet';
    const radians = (angle * Math.PI) / 180;
    return { x: center + radius * Math.sin(radians), y: center - radius * Math.cos(radians) };
};

export const buildArcPath = (circle, startAngle, endAngle) => {
    const start = getPointOnCircle(circle, startAngle);
    const end = getPointOnCircle(circle, endAngle);
    const largeArcFlag = endAngle - startAngle > 180 ? 1 : 0;
    return `M ${start.x} ${start.y} A ${circle.radius} ${circle.radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
};
