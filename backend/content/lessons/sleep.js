export default {
    title: 'Sleep: the other half of training',
    topic: 'Recovery',
    body: `You don’t walk out of the gym stronger than you walked in. You walk out tired. The improvement comes afterwards, and a lot of it happens while you are asleep.

During deep sleep, your body releases growth hormone and gets on with repairs. Your brain is busy too, storing what you practised that day, whether it was squats or French verbs.

## How much is enough?

Sleep specialists recommend:

- **Ages 6 to 12:** 9 to 12 hours a night
- **Ages 13 to 18:** 8 to 10 hours a night

That means time asleep, not time in bed watching videos. If you need three alarms, doze off in lessons or sleep until lunch at weekends, you are probably short.

Too little sleep slows your reactions and makes the same workout feel harder. In one survey of 112 school athletes, those who slept under eight hours were more likely to have been injured. That doesn’t prove that short sleep caused the injuries, but it is a good reason to take it seriously.

## Why it gets harder in your teens

During puberty your body clock shifts later, so you don’t feel sleepy as early as you used to. School still starts at the same time. Finding mornings hard doesn’t make you lazy, but it does mean that you need a plan.

**Count backwards from your alarm.** Say you get up at 7:00 and want nine hours. You need to be asleep by 10:00, so turn the light off at about 9:40 and start winding down at 9:00.

## Five things that help

1. **Keep regular times.** At weekends, try to get up within an hour or two of your usual time. A huge lie-in makes Monday feel like jet lag.
2. **Get morning daylight.** Even the walk to the bus helps to set your body clock.
3. **Park your phone.** Put screens away an hour before bed, and charge them outside your room if you can. There is always one more message.
4. **Watch for caffeine.** Cola, tea and coffee in the afternoon can still be working at bedtime.
5. **Repeat a routine.** Pack your bag, shower, read a few pages. Keep your room as cool, dark and quiet as you can. If you share it, an eye mask helps.

Try to finish hard exercise a couple of hours before bed. If you need a nap, take it soon after school and keep it to about twenty minutes.

## After a bad night

One poor night won’t undo your progress, so don’t lie there worrying. If you can’t drop off, read something calm in dim light until you feel sleepy. Next day, tell your coach, use lighter weights and leave records for another time. Never give up sleep to squeeze in extra training.

If you sleep badly for weeks, feel exhausted after a full night, or worries keep you awake, talk to a parent, carer, school nurse or doctor. Sleep problems are common, and they can be helped.

## Try it next session

- Count backwards from your alarm to find your own lights-off time.
- Stick to it for the **three nights** before club, with your phone out of reach.
- Score your energy from 1 to 5 in your session notes, and compare it with a usual week.`,
    quiz: [
        {
            question: 'How much sleep is recommended each night for a 15-year-old?',
            options: ['5 to 7 hours', '6 to 8 hours', '8 to 10 hours', '11 to 13 hours'],
            correctIndex: 2,
            explanation: 'Ages 13 to 18 need 8 to 10 hours. Ages 6 to 12 need 9 to 12.',
        },
        {
            question: 'Which habit helps your body clock most?',
            options: [
                'Getting up at a similar time each day',
                'Catching up with long weekend lie-ins',
                'Training hard just before you go to bed',
                'Watching videos until you feel sleepy',
            ],
            correctIndex: 0,
            explanation: 'Regular times teach your body when to feel sleepy and when to wake.',
        },
        {
            question: 'You slept badly last night and club is today. What is the best plan?',
            options: [
                'Have an energy drink beforehand',
                'Tell the coach and use lighter weights',
                'Go for a record to wake yourself up',
            ],
            correctIndex: 1,
            explanation:
                'Tiredness slows your reactions, so an easier session is safer. One bad night won’t undo your progress.',
        },
    ],
};
