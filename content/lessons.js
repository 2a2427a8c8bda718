import { EQUIPMENT_TYPES } from '../constants/domain';

/** @returns {import('./shapes').Lesson} */
const defineLesson = (fields) => ({ equipment: EQUIPMENT_TYPES, imageKey: `lesson-${fields.id}`, ...fields });

export const DUMBBELL_LESSON = defineLesson({
    id: 'hold-dumbbell',
    equipment: ['dumbbells', 'gym'],
    title: 'How to hold a dumbbell',
    paragraphs: [
        'The number on a dumbbell is its weight. Take the handle in the middle, wrap your fingers round it and close your thumb from the other side. Grip as you would for a firm handshake, and keep your wrist straight, in line with your forearm.',
        'To pick it up, start with it on a bench or sturdy chair where it cannot roll. Stand close, push your hips back and bend your knees, keeping your back straight. Take hold, breathe out and stand up with the weight near your body.',
        'Putting it down is the same movement in reverse. Let go only once it is resting. Wear closed shoes, and if a dumbbell ever slips, step away and let it fall.',
        'A rep is one complete movement. A set is a run of reps, or one timed hold or walk, followed by a rest. If a weight seems too much, choose a lighter one and log what you used.',
    ],
});

export const BAND_LESSON = defineLesson({
    id: 'hold-band',
    equipment: ['bands'],
    title: 'How to hold a band',
    paragraphs: [
        'These exercises use a long band, flat or with handles. Before each session, run it through your fingers and look for nicks or thin patches, and replace it if you find any. Take off sharp rings. Many bands contain latex, so check the label if you are allergic.',
        'Lay an end flat across each palm and close your fingers and thumb over it, wrists straight. To pick up the tension, stand on the middle in trainers, bend your hips and knees, shorten the band until it is taut, then stand tall.',
        'To put it down, bend again until it is slack, and only then let go or step off. Never stretch a band towards your face. For rows you will need a door anchor, a small strap that shuts in the door: use a locked door that opens away from you, and tug before you pull.',
        'A rep is one complete movement. A set is a run of reps, or one timed hold or walk, followed by a rest. Colours differ between makers, so if a band seems too strong, choose a lighter one and log what you used.',
    ],
});

export const BAG_LESSON = defineLesson({
    id: 'hold-bag',
    title: 'How to hold a loaded bag',
    paragraphs: [
        'Your first weights are already in the kitchen. Put a few tins or bottles of water in two strong bags, the same in each. A litre of water weighs 1 kg, a little over 2 lb, and two litres a bag is plenty to begin with.',
        'Settle the handles deep in your hand, close your fingers and thumb round them and keep your wrist straight. If the handles dig in, wrap a tea towel round them.',
        'To pick a bag up, start with it on a sturdy chair. Stand close, push your hips back and bend your knees, keeping your back straight. Breathe out and stand up with it near your body. Put it down the same way, and let go only once it is resting.',
        'A rep is one complete movement. A set is a run of reps, or one timed hold or walk, followed by a rest. When the bags start to feel light, add another tin.',
    ],
});

export const SQUAT_LESSON = defineLesson({
    id: 'squat',
    title: 'You already know how to squat',
    paragraphs: [
        'Every time you get out of a chair, you squat. Training it strengthens your thighs and buttocks, the muscles that take you up stairs and up from the floor. A leg press is the same movement, done sitting down.',
        'Set your feet about shoulder-width apart and keep the whole of each foot planted. Bend your hips and knees together, with your knees pointing the same way as your toes. Lower slowly, then push through your feet.',
        'The right depth is the one you can control. Warm, tired thighs are expected. If a knee complains, make the movement smaller, then lighter, then tap Swap. Sharp or growing pain means stop that exercise.',
    ],
});

export const HINGE_LESSON = defineLesson({
    id: 'hinge',
    title: 'Bend at your hips',
    paragraphs: [
        'A hinge is how you lift a laundry basket or a suitcase with your back straight. In a squat your hips go down. In a hinge they go back, as if you were nudging a car door shut with your hands full.',
        'Try it now. Put your fingers in the creases at the top of your thighs and bend your knees slightly. Push your hips back so you fold over your fingers, with your head, back and tailbone in one line. When the backs of your thighs feel stretched, squeeze your buttocks and stand.',
        'It often takes a few sessions to feel natural, so today you practise against a wall first. Bridges train the same hip movement lying down.',
    ],
});

export const BREATHING_LESSON = defineLesson({
    id: 'breathing',
    title: 'Breathe out on the effort',
    paragraphs: [
        'It is natural to hold your breath when something is heavy, but it raises your blood pressure and pushes down on your pelvic floor. So breathe out on the hard part, as you stand, press or pull, and breathe in on the way back.',
        'Bracing means firming your middle so your back stays steady. Put your hands on your waist and give a small cough: those are the muscles. Firm them gently, lightly enough that you can still talk. As you breathe out, lift your pelvic floor as if holding in wind, and let it go between reps.',
        'If you notice bladder leaks, pelvic heaviness or a vaginal bulge, ease off the weight and the impact work. These are common, and a pelvic health physiotherapist can help.',
    ],
});

export const EFFORT_LESSON = defineLesson({
    id: 'effort',
    title: 'Easy, right or hard?',
    paragraphs: [
        'After a set, ask yourself how many more reps you could have done just as well. Five or more is Easy. Two to four is Right: the last reps slowed down, but they looked like the first. One or none is Hard.',
        'Right is where you want to spend most of your time. You never need to keep going until you cannot move the weight.',
        'There is no good or bad answer. Your ratings set your next session, and Hard simply tells Oakrise to give you more time at this weight, or a lighter one.',
        'Muscles may feel stiff for a day or two after something new, and that eases as you get used to it. Sharp pain, or joint pain that is worse the next day, is different: swap that exercise, and see a clinician if it returns.',
    ],
});

export const PROGRESSION_LESSON = defineLesson({
    id: 'progression',
    title: 'How your weights go up',
    paragraphs: [
        'Muscle grows stronger when you ask a little more of it than it is used to, and heavier loads, reached gradually, give bone more reason to adapt. When you finish every set at the target reps and none was hard, Oakrise moves you up one weight or band. With nothing heavier to move to, it adds reps, then offers a harder exercise.',
        'A new weight can feel like a big step. Rate it Hard and you will usually get fewer reps next time, then build back up. Two hard sessions in a row bring the weight down a step, so you can get stronger there first.',
        'A Low day never raises your weights, and it counts towards your week like any other. After each session, the summary shows what changes next time and why, and you can choose a different weight.',
        'The main track is built on the movements you have been practising. After today you can move on to it, or stay with Foundations a little longer.',
    ],
});
