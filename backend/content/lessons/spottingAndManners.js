export default {
    title: 'Spotting and gym manners',
    topic: 'Training',
    body: `When young people get hurt in a gym, it is often a plain accident: a plate dropped on a foot, a finger trapped in a rack, a trip over a dumbbell. That is good news, because a room full of people who look out for each other can prevent most of those.

## What a spotter does

A **spotter** stands ready to help if a lifter can’t finish a rep. You need one whenever a weight is over your face or chest, or a bar is on your back, as in the bench press and the barbell squat. Set the rack’s safety bars as well.

Spotting is a skill, so **learn it from your coach first**, with a light weight. A spotter never replaces the adult in charge. If you aren’t sure that you could help with the weight, say, “That’s too heavy for me to spot. I’ll get the coach.”

## Talk before the lift

Agree on three things:

1. How many reps are you going for?
2. Do you want help lifting the bar off the rack?
3. What will you say if you need me? “Take it” is short and clear.

Then check that both ends of the bar carry the same plates, held on with clips. If spotting might mean touching the lifter, ask first. Anyone can say no, or ask for a different spotter.

## During the lift

For a bench press, stand behind the lifter’s head with your feet apart and your knees slightly bent. Keep your hands close to the bar without touching it. **Watch every rep**, with your phone put away.

Help at once if the bar stalls, sinks or tilts, or if the lifter asks. Use both hands and guide it back to the rack together while the lifter keeps pushing. For dumbbell presses, be ready at the wrists, because pushing on the elbows can fold the weights inwards.

Some lifts are never spotted by hand. Stand well clear of deadlifts, kettlebell swings and fast lifts such as cleans, and never try to catch a falling weight.

## Sharing the room

- **Put it back.** Carry plates with two hands. Unload a bar one plate at a time, swapping ends so that it can’t tip.
- **Give space.** Walk around someone who is lifting, and save your question until their set ends.
- **Take turns.** “Can I work in?” means “Can I do my set while you rest?”
- **Wipe down** the bench when you finish.
- **Report broken kit**, even if you were the one who broke it.

## Make it a place people come back to

Cheer effort, whatever the weight. Don’t comment on anybody’s body, even as a joke or a compliment. Never dare someone to lift more. Follow your school’s phone rules, and don’t film or photograph other people.

If anyone, of any age, makes you or a friend feel unsafe or uncomfortable, tell a teacher or another adult you trust. That is looking after the club, not telling tales.

## Try it next session

- Ask the coach to teach you and a partner to spot, using a light training bar.
- Practise the three questions and one pretend “Take it”.
- Before you leave, check that your patch of floor is clear.`,
    quiz: [
        {
            question:
                'Someone asks you to spot a weight that you doubt you could help with. What do you do?',
            options: [
                'Agree, as they probably won’t need you',
                'Agree, if they promise to do fewer reps',
                'Say so, and fetch the coach',
            ],
            correctIndex: 2,
            explanation:
                'A lifter relies on their spotter, so an honest no is much safer than a hopeful yes.',
        },
        {
            question: 'Where should your hands be while you spot a bench press?',
            options: [
                'Close to the bar, not touching it',
                'Pulling the bar up on every rep',
                'Underneath the lifter’s elbows',
                'By your sides until you are called',
            ],
            correctIndex: 0,
            explanation:
                'The lifter does the work, and you can take hold the moment they need you.',
        },
        {
            question: 'For which exercise should you stand well clear instead of spotting?',
            options: [
                'Barbell bench press',
                'Barbell squat',
                'Dumbbell chest press',
                'Kettlebell swing',
            ],
            correctIndex: 3,
            explanation:
                'Reaching for a fast-moving weight could hurt you both. Give the lifter space.',
        },
        {
            question: 'What is the safe way to unload a bar that is on a rack?',
            options: [
                'Clear one end, then the other',
                'Take one plate from each end in turn',
                'Tilt it so the plates slide off',
            ],
            correctIndex: 1,
            explanation: 'A bar with all its plates on one end can flip off the rack.',
        },
        {
            question: 'Someone asks, “Can I work in?” What do they want?',
            options: [
                'To take turns on your equipment',
                'To have you check their technique',
                'To copy your routine for the day',
                'To make you finish straight away',
            ],
            correctIndex: 0,
            explanation:
                'Working in means that they do their set while you rest, so nobody waits long.',
        },
    ],
};
