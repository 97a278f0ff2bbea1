export default {
    title: 'Sets, reps and rest',
    topic: 'Training',
    body: `The whiteboard says **Goblet squat, 2 × 10, 6 kg, rest 90 s**. It looks like algebra, but it is only a recipe: hold a 6 kg weight, squat ten times, rest for a minute and a half, then squat ten more times.

A **rep**, short for repetition, is one complete movement. A **set** is a group of reps done without a break. On most plans, the number of sets comes first.

## How many should you do?

Guidance for young lifters usually lands in the same place:

- **1 to 3 sets** of each exercise
- **6 to 15 reps** in each set
- **2 or 3 sessions a week**, with a day off lifting in between

If you are new, start with one or two sets of about ten, using a light weight. That gives you plenty of practice without wearing you out. For a hold such as the plank, count seconds instead of reps.

## Finding the right weight

At the end of a set, ask yourself: **how many more good reps could I have done?** Coaches call the answer your reps in reserve.

- **Five or more:** light. This is ideal for warming up or learning a move.
- **Two to four:** about right for your main sets. The last reps take effort but still look tidy.
- **One or none:** too heavy for everyday training. Choose a lighter load.

Your guesses will be rough at first and get better with practice. One clue is speed: when a rep slows right down although you are pushing just as hard, you are close to your limit. You don’t have to reach that limit to get stronger.

## Rest is part of the recipe

Muscles keep a small store of quick energy, and a hard set uses much of it. Resting lets it refill. **One to two minutes** suits most exercises, and a hard set of squats may need three.

If you manage ten reps, then six, then four, you probably need a longer rest or a lighter weight. Go again when your breathing has settled and you can speak a whole sentence easily.

## Putting a session together

You don’t need fifteen exercises. Choose one from each of these groups and you have trained your whole body:

1. **Squat:** goblet squat or lunge
2. **Push:** push-up or dumbbell press
3. **Hips:** glute bridge
4. **Pull:** seated row or lat pulldown
5. **Hold:** plank or side plank

Do the newest or trickiest move first, while you are fresh. Then keep the same plan for several weeks, so that you have time to get good at it.

## What about 1RM?

Your records show an **estimated 1RM**, or one-rep max. The app works it out from the weight and reps of your ordinary sets, so you can compare one day with another. It is a calculation, not a weight to go and try. Never test your maximum without a qualified coach running the test.

## Try it next session

- After each main set, say your reps in reserve out loud.
- If the answer is under two, go lighter for the next set.
- Let the rest timer run all the way down before you start again.`,
    quiz: [
        {
            question: 'A plan says “Row, 3 × 8”. How many reps is that altogether?',
            options: ['8', '11', '24', '38'],
            correctIndex: 2,
            explanation:
                'It means 3 sets of 8 reps, with a rest between sets, and 3 times 8 is 24.',
        },
        {
            question: 'How many good reps should you have in reserve after a main set?',
            options: ['None at all', 'Two to four', 'Six to eight', 'Ten or more'],
            correctIndex: 1,
            explanation:
                'With two to four left, the set is hard enough to build strength and still looks tidy.',
        },
        {
            question:
                'Resting 20 seconds between sets, you get 10 reps, then 6, then 4. What should you change?',
            options: [
                'Rest for longer',
                'Add a fourth set',
                'Do each rep faster',
                'Use a heavier weight',
            ],
            correctIndex: 0,
            explanation: 'Your muscles need a minute or two to refill their quick energy.',
        },
        {
            question: 'Which lifting week suits a beginner best?',
            options: [
                'Every day after school',
                'Saturday and Sunday',
                'One three-hour session',
                'Monday and Thursday',
            ],
            correctIndex: 3,
            explanation:
                'Two or three sessions with days off between them give you both practice and recovery.',
        },
        {
            question: 'What is your estimated 1RM useful for?',
            options: [
                'Choosing your warm-up weight',
                'Following your own progress over time',
                'Knowing what is safe to lift alone',
            ],
            correctIndex: 1,
            explanation:
                'It is a calculation for comparing your own sets. It doesn’t promise that you can lift that weight safely.',
        },
    ],
};
