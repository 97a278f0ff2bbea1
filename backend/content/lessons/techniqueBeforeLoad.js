export default {
    title: 'Technique before load',
    topic: 'Training',
    body: `Two people each log ten squats. One moves smoothly, and every rep looks the same. The other picks a heavier weight, wobbles, and goes half as far down. The second has the bigger number. The first had the better session.

**Technique** is how you do a move. **Load** is how much weight you use. They come in that order because your body learns whatever you repeat, mistakes included. Think of learning a song: you play it slowly and correctly before you play it fast.

## Four checks for almost any lift

1. **Steady base.** Plant your feet before you start. In a squat, your heels and toes all stay on the floor.
2. **Firm middle.** Tighten your tummy as if you were about to cough, and keep your back long. This is called bracing.
3. **Smooth speed.** Take about two seconds to lower the weight. You should be able to pause at any point.
4. **Keep breathing.** Breathe in as you lower and out as you lift. Holding your breath through a set can make you dizzy.

Nobody can think about four things at once, so choose one for each set.

## Signs that it is too heavy

Your body is clever at finding another way to move a weight. Watch for its shortcuts:

- You swing or lean back to get the weight going.
- Each rep gets shorter than the one before.
- Your knees fall towards each other, or your back starts to round.
- One side rises before the other.
- You drop the weight when you meant to lower it.

When you spot one, **that set is finished**, whatever number you had planned. Rest, choose something lighter and go again. Experienced lifters go lighter all the time. It shows that they are paying attention.

## Climb the ladder

Most exercises have easier and harder versions. For the squat, the steps might be:

1. Sit down on a bench and stand up again.
2. Squat without the bench.
3. Squat holding a light dumbbell at your chest.
4. Squat with a light training bar, taught by your coach.

Move up when your last rep looks like your first and your coach agrees. There is no prize for skipping a step. Remember that a full-size barbell weighs 20 kg with nothing on it, so “just the bar” can be far too much to learn with.

## Borrow a pair of eyes

A move can feel right and look quite different. Twisting to see a mirror only pulls you out of position, so ask the coach to watch. A clear question gets a useful answer: “Do my heels stay down?” works better than “Was that OK?”

Good technique won’t look identical on everyone, because arms and legs come in different lengths. During a growth spurt, a lift you know well may feel clumsy for a while. Go lighter while your balance catches up. If a move hurts, stop and tell the coach.

## Try it next session

- Choose one exercise and use about half your usual weight, or an easier version.
- Do five reps, counting three seconds down and pausing for one.
- Ask the coach for **one thing** to improve, and put it in your session notes.`,
    quiz: [
        {
            question:
                'You planned 10 curls, but at rep 7 you have to swing the weight up. What now?',
            options: [
                'Swing the last three to reach 10',
                'Speed up to get the set over with',
                'Do the last three as half reps',
                'End the set and go lighter',
            ],
            correctIndex: 3,
            explanation: 'Once your technique changes, more reps only practise the mistake.',
        },
        {
            question: 'How should you breathe during a set?',
            options: [
                'Hold one breath until the set ends',
                'In as you lower, out as you lift',
                'In quick, shallow puffs all the way',
            ],
            correctIndex: 1,
            explanation:
                'One breath for each rep keeps a steady rhythm. Holding it for a whole set can make you dizzy.',
        },
        {
            question: 'Which is the best sign that you can ask your coach about a harder version?',
            options: [
                'Your last rep looks just like your first',
                'You have done this one for a week',
                'Friends your age have moved up',
                'You can rush through the set',
            ],
            correctIndex: 0,
            explanation:
                'Control from start to finish shows that you have learned the move. Time and age can’t show that.',
        },
        {
            question: 'You have grown quickly this term and your squat feels clumsy. What helps?',
            options: [
                'Adding weight to hold you steady',
                'Giving up squats until you stop growing',
                'Practising with less weight for a while',
            ],
            correctIndex: 2,
            explanation:
                'Longer legs take some getting used to. Light practice lets your balance catch up.',
        },
    ],
};
