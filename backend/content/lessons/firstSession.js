export default {
    title: 'Your first session',
    topic: 'Training',
    body: `Everyone in the gym once stood in the doorway with no idea what to do. You don’t need to be fit or strong to start. Your first session has one job: **to leave you wanting a second one.**

## Before you go

Bring trainers that lace up, clothes you can move in and a full water bottle. Eat your usual meals that day. Take off jewellery and tie back long hair.

Tell the coach or teacher in charge that you are new, and mention any injury or health condition. If you have a heart condition, high blood pressure, epilepsy or asthma, or have ever fainted during exercise, ask a parent or carer to check with your doctor first. If you use an inhaler, keep it beside you.

**Only lift when a trained adult is supervising.** If the room is empty, wait.

## A plan that needs no weights

Warm up for five to ten minutes with a gentle jog, arm circles and leg swings. Then ask the coach to show you these four moves:

1. **Squat, 8 times.** Sit back as if there were a chair behind you, then stand tall.
2. **Raised push-up, 8 times.** Put your hands on a wall or a steady bench. Lower your chest, then press away.
3. **Glute bridge, 8 times.** Lie on your back with your knees bent and lift your hips.
4. **Plank, 15 seconds.** Hold a straight line from head to heels, and keep breathing.

Each time you do a move is one **rep**. A group of reps is a **set**. Rest for a minute or so after each set. If you feel good at the end, go round once more, then finish with an easy walk.

## How hard should it feel?

Easier than you expect. You should be warm and breathing faster, but able to talk. End every set knowing that you could have done several more.

That isn’t slacking. In the first weeks, much of your new strength comes from your brain and nerves learning the moves, just as they once learned to ride a bike or tie a lace. Calm, tidy practice teaches them best.

Stop and tell the adult straight away if you feel a sharp pain, get dizzy, have pain in your chest or struggle to breathe. Feeling a bit stiff for a day or two afterwards is normal.

## If you feel awkward

It can seem as though the whole room is watching. Mostly, they are trying to remember whether that was rep six or rep seven.

Come with a friend if it helps, and have one sentence ready: “I’m new, can you show me how this works?” Someone nearby may be lifting far more than you. They may also be five years older, with three years of practice. The only numbers worth comparing with yours are your own from last time.

## Try it next session

- Arrive five minutes early and tell the coach your name.
- Do the four moves and log them in the **Train** tab, ticking each set as you finish it.
- Before you leave, choose the day you will come back. Leave at least one day in between.`,
    quiz: [
        {
            question:
                'You arrive for your first session and no adult is there yet. What should you do?',
            options: [
                'Start with the lightest dumbbells',
                'Wait for the coach or teacher',
                'Ask an older student to watch you',
                'Use the machines but not the bars',
            ],
            correctIndex: 1,
            explanation:
                'Lifting needs a trained adult in the room, however light the weight and whoever else is there.',
        },
        {
            question: 'You do 8 squats, rest, then do 8 more. What have you done?',
            options: [
                '8 sets of 2 reps',
                '1 set of 16 reps',
                '2 sets of 8 reps',
                '2 reps of 8 sets',
            ],
            correctIndex: 2,
            explanation: 'Each squat is a rep, and each group of reps between rests is a set.',
        },
        {
            question: 'How should you feel at the end of a set on your first day?',
            options: [
                'Able to do several more reps',
                'Too out of breath to say anything',
                'Unable to manage one more rep',
            ],
            correctIndex: 0,
            explanation: 'You learn a move best while you are fresh enough to do it tidily.',
        },
        {
            question: 'Where does much of your new strength come from in the first weeks?',
            options: [
                'Getting sore after every session',
                'Sweating as much as possible',
                'Keeping up with stronger members',
                'Your nerves learning the moves',
            ],
            correctIndex: 3,
            explanation:
                'Your brain and nerves get better at using the muscles you already have, so practice matters most.',
        },
    ],
};
