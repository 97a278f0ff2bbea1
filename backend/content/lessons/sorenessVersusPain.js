export default {
    title: 'Soreness or pain? Know the difference',
    topic: 'Recovery',
    body: `Two days after your first lunges, the school stairs feel like a mountain. Have you hurt yourself? Probably not. But some aches do need attention, and telling them apart is one of the most useful skills you can learn in a gym.

## Green: ordinary soreness

New or harder exercise often brings **delayed onset muscle soreness**, or DOMS. It usually:

- Starts hours later, often the next morning
- Feels dull and stiff, spread across the muscles you worked
- Is about the same on both sides
- Eases as you move around
- Peaks after one to three days, then fades

Gentle movement, such as a walk or an easy bike ride, can make it feel better. Sleep, regular meals and time do the rest. Wait until it has mostly gone before you work those muscles hard again.

You will get less sore as your body gets used to a move. That doesn’t mean it has stopped working. **Soreness is not a score.**

## Amber: stop and tell someone

Stop the exercise, and tell your coach and a parent or carer that day, if a pain:

- Is sharp, or starts suddenly during a rep
- Is in a joint, on a bone or in your back
- Sits in one spot that you can point to
- Comes with swelling, tingling or a limp
- Wakes you at night or returns every session

Don’t try another set to test it, and **never take painkillers so that you can keep training**. They hide the warning without fixing the cause. See a doctor or physiotherapist if it is getting worse, keeps returning or hasn’t settled in a few days.

While you are growing, the places where tendons join bone can get irritated, especially just below the kneecap and at the heel. This is common and treatable, so don’t put up with it as “just growing pains”.

## Red: get help now

Shout for an adult straight away if anyone has:

- Chest pain, fainting or real trouble breathing
- A knock to the head or an injury to the neck
- A limb that looks wrong, or a leg they can’t stand on
- Very painful, swollen muscles, or wee the colour of cola, after exercise

These need urgent medical help. If someone has collapsed or is struggling to breathe, call the emergency number at once. After a knock to the head, there is no more training that day, even if you feel fine.

## Speaking up

It can be tempting to keep quiet because you don’t want to miss out or make a fuss. But a small problem mentioned early often costs a few days, while a hidden one can cost a term. Your coach can usually find something else for you to do meanwhile.

Say **where** it hurts, **when** it started and **what** makes it worse: “The front of my left knee has hurt since Tuesday, mostly when I jump.” A lesson can’t tell you what is wrong, so if you aren’t sure which colour you are, ask.

## Try it next session

- During your warm-up, check yourself from neck to ankles. Is everything green?
- Put any aches in your session notes, so that you can spot one that keeps returning.
- Tell the coach about anything amber before you lift.`,
    quiz: [
        {
            question: 'Which of these sounds like ordinary soreness?',
            options: [
                'A sharp twinge in one shoulder during a press',
                'A swollen ankle that makes you limp',
                'A spot on your shin that hurts at night',
                'Two stiff thighs the day after squats',
            ],
            correctIndex: 3,
            explanation:
                'Ordinary soreness arrives later, feels dull and is spread over the muscles that you worked.',
        },
        {
            question:
                'You feel a sharp pain in your knee halfway through a set. What should you do?',
            options: [
                'Stop and tell the coach',
                'Try another set to test it',
                'Stretch it hard and carry on',
                'Take a painkiller and finish',
            ],
            correctIndex: 0,
            explanation:
                'Sharp pain in a joint is a warning. Carrying on can turn a small problem into a big one.',
        },
        {
            question: 'You no longer get sore after your usual session. What does that mean?',
            options: [
                'The session has stopped working',
                'Your technique has got worse',
                'Your body has got used to the moves',
            ],
            correctIndex: 2,
            explanation:
                'Less soreness is a normal part of adapting. Your training log is the place to look for progress.',
        },
        {
            question:
                'After a very hard session, a friend has swollen arms and cola-coloured wee. What do they need?',
            options: [
                'A hot bath and an early night',
                'An adult and urgent medical help',
                'A gentle workout to loosen things up',
                'A few days to see if it clears',
            ],
            correctIndex: 1,
            explanation:
                'These are signs of serious muscle damage that can harm the kidneys. It is rare, and it can’t wait.',
        },
    ],
};
