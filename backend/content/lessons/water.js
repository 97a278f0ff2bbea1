export default {
    title: 'Water: how much and when',
    topic: 'Nutrition',
    body: `Working muscles make heat, and your body gets rid of it by sweating. It is a brilliant cooling system, as long as you top it up. Run low and you may get a headache, lose concentration or find that an easy session feels strangely hard.

## How much do you need?

A common starting point is **six to eight glasses of fluid a day**, with more when you are active or the weather is hot. Water and milk are the best everyday drinks. Soup, fruit and other watery foods help too.

No single number suits everybody. Two people can do the same session and lose very different amounts of sweat. The water target in the **Fuel** tab is an estimate to steer by. If a doctor has told you how much to drink, follow that instead.

## Your built-in gauge

The simplest check is the colour of your wee:

- **Pale yellow, like straw:** you are doing well.
- **Dark yellow, like apple juice:** have a drink, and drink more often.
- **Completely clear all day:** you may be drinking more than you need.

Thirst is a useful signal too. It is just easy to ignore when you are busy, so keep your bottle where you can see it.

## A training day

The usual mistake is to drink almost nothing at school, then gulp a whole bottle at the gym door. That mostly gives you a sloshing stomach. Spread it out:

1. **Morning:** have a drink with breakfast and fill your bottle.
2. **At school:** drink at break and at lunch, then refill.
3. **During training:** take a few mouthfuls between exercises, and whenever you are thirsty.
4. **Afterwards:** drink with your snack or meal. The food replaces the salt that you lost in sweat.

For an ordinary session of about an hour, tap water is all you need. If you find it boring, chill it or add a slice of orange. Use your own bottle and wash it every day, lid included.

## More is not always better

Your body can only deal with so much water at once. Forcing down litres in a short time dilutes the salt in your blood. This is rare, but it can make you dangerously ill.

So **never make drinking water a race or a dare**. If you are behind your target at bedtime, have a glass if you are thirsty and start afresh tomorrow. If you are very thirsty all the time however much you drink, tell a parent or carer and see a doctor soon.

## Hot days

Take longer rests, find shade and go easier than usual. Water alone can’t stop you overheating.

If you feel dizzy or sick, or get a headache or cramps, **stop and tell an adult straight away**. Move somewhere cool and sip water. If someone becomes confused or collapses in the heat, it is an emergency. Shout for an adult, call the emergency number and start cooling them with cold water.

## Try it next session

- Find out how much your bottle holds. It is often printed on the bottom.
- Drink at breakfast, break and lunch, and log each drink in the **Fuel** tab.
- Check your built-in gauge before you warm up.`,
    quiz: [
        {
            question: 'Which colour of wee suggests that you are drinking about the right amount?',
            options: ['Pale yellow', 'Dark yellow', 'Completely clear all day'],
            correctIndex: 0,
            explanation:
                'Dark means that you need a drink. Clear all day can mean that you are having more than you need.',
        },
        {
            question: 'Club starts after school. What is the best way to get ready?',
            options: [
                'Finish a whole bottle at the gym door',
                'Avoid drinks so you don’t get a stitch',
                'Drink lots the night before instead',
                'Drink at breakfast, break and lunch',
            ],
            correctIndex: 3,
            explanation:
                'Drinks spread through the day get you there topped up, without a sloshing stomach.',
        },
        {
            question:
                'A friend suggests a race to drink three litres of water. Why should you say no?',
            options: [
                'It washes the protein out of your muscles',
                'It can dilute the salt in your blood',
                'It stops you from sweating properly',
            ],
            correctIndex: 1,
            explanation:
                'Too much water too quickly lowers the salt level in your blood, which can be dangerous.',
        },
        {
            question: 'You feel dizzy and sick while training on a hot day. What comes first?',
            options: [
                'Finish the set, then sit down',
                'Have a drink and carry on',
                'Stop and tell an adult',
                'Walk home by yourself',
            ],
            correctIndex: 2,
            explanation:
                'You may be overheating. You need to stop, cool down and have an adult keep an eye on you.',
        },
    ],
};
