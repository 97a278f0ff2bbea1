export default {
    title: 'Energy drinks and supplements',
    topic: 'Nutrition',
    body: `The can has a lightning bolt on it. The person in the video swears by their powder. Nobody makes adverts like that for a sandwich and an early night, yet those will do far more for your training.

## What is in the can?

The buzz from an energy drink comes mainly from **caffeine**. A large can may hold as much as two cups of coffee, often with a lot of sugar.

Caffeine isn’t fuel. It blocks the signal that tells your brain you are tired, like putting tape over a low-battery warning. It can also bring:

- A racing or thumping heart
- Shaky hands and anxious feelings
- Headaches or an upset stomach
- Trouble getting to sleep

It lingers, too. About half the caffeine from a can at four o’clock can still be in you at nine. You sleep badly, wake up tired and want another can.

Children’s doctors give clear advice: **energy drinks are not suitable for children or teenagers.** That includes the sugar-free ones, which still contain caffeine. Stay away from “pre-workout” powders and caffeine shots as well, as they can be even stronger.

## Sports drinks are different

A sports drink is mostly water, sugar and a little salt. It is made for long, hard exercise, such as a tournament on a hot day. For a normal club session, water does the job and is kinder to your teeth. Some brands sell both kinds in similar colours, so read the label.

## Powders, pills and gummies

Supplements aren’t tested the way medicines are before they go on sale. Some have been found to contain things that aren’t on the label, including drugs banned in sport. The word “natural” doesn’t mean safe.

- **Protein powder** offers nothing you need that milk, eggs, beans or chicken can’t give you.
- **Creatine** has mostly been studied in adults. You don’t need it to get stronger.
- **Vitamins and minerals** are sometimes needed, such as vitamin D in winter or iron after a blood test. Decide that with a parent or carer and a doctor or pharmacist.

If anyone offers you pills, powders or injections to help your training, say no and tell an adult you trust.

## Three questions for any advert

1. **Who gets paid?** A discount code usually means that the person earns money when you buy.
2. **Who was it tested on?** A result in twenty grown men says little about someone your age.
3. **What is being left out?** Perhaps ten years of training, and some clever editing.

## If you already drink them

You aren’t in trouble. Tell a parent, carer or school nurse, and have fewer over a week or two. You might get headaches for a few days, and they pass. If you are always tired, a doctor can help to find out why.

If anyone has chest pain, feels faint or has a racing heart after a drink or supplement, **get an adult and call the emergency number**. Keep the container to show what they took.

## Try it next session

- Feeling flat beforehand? Ask yourself: have I eaten, have I had a drink, and did I sleep?
- Fix what you can with a snack and some water. If the problem is sleep, train lightly.`,
    quiz: [
        {
            question: 'Why does caffeine make people feel more awake?',
            options: [
                'It refills the fuel in their muscles',
                'It blocks the brain’s tiredness signal',
                'It replaces the sleep that they have missed',
            ],
            correctIndex: 1,
            explanation:
                'Caffeine only hides tiredness. Your body still needs the food or sleep that it was asking for.',
        },
        {
            question: 'Is a sugar-free energy drink a good choice for someone your age?',
            options: [
                'Yes, sugar is the only problem',
                'Yes, if you train straight after it',
                'No, it has too much salt in it',
                'No, it still contains caffeine',
            ],
            correctIndex: 3,
            explanation:
                'Taking out the sugar leaves the caffeine, which can upset your sleep, mood and heartbeat.',
        },
        {
            question: 'What is the best drink for a normal 45-minute club session?',
            options: ['A sports drink', 'A pre-workout mix', 'Tap water', 'Iced coffee'],
            correctIndex: 2,
            explanation:
                'Water covers an ordinary session. Sports drinks are made for long, hard exercise.',
        },
        {
            question:
                'Someone online praises a powder and shares a discount code. What does the code suggest?',
            options: [
                'They probably earn money when you buy',
                'The powder has passed safety tests',
                'Doctors recommend the powder',
            ],
            correctIndex: 0,
            explanation:
                'A code usually marks an advert. It tells you nothing about whether the product works or is safe.',
        },
        {
            question:
                'An older student offers you a scoop of their pre-workout. What should you do?',
            options: [
                'Try half a scoop to be careful',
                'Take it if the tub says “natural”',
                'Mix it with plenty of extra water',
                'Say no and tell a trusted adult',
            ],
            correctIndex: 3,
            explanation:
                'These powders can be very high in caffeine and may contain things that aren’t on the label.',
        },
    ],
};
