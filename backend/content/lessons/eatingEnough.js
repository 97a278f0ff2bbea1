export default {
    title: 'Eating enough to grow and train',
    topic: 'Nutrition',
    body: `Your food has three jobs. It keeps you running, from your heartbeat to your homework. It builds new bone, blood and muscle as you grow. And it powers your training. Adults have finished the second job, which is why an active teenager can need more food than their parents.

So if joining the club has made you hungrier, nothing is wrong. **When you do more, you need to eat more.**

## A steady rhythm

You don’t have to count anything to eat well. Three meals and two or three snacks suit most active young people. A training day might look like this:

- **Breakfast:** porridge with a banana, or eggs on toast
- **Break:** fruit and a flapjack
- **Lunch:** a jacket potato with beans and cheese, then a yoghurt
- **An hour or two before club:** a bagel, a banana or a small sandwich
- **Dinner:** chicken or chickpea curry with rice and vegetables
- **Still hungry later:** cereal and milk

Swap in whatever your family cooks. Most good meals have something starchy, something with protein and some fruit or vegetables. Frozen and tinned count, and birthday cake has its place too. Food is never something you have to earn or work off.

## Three things growing bodies can miss

- **Calcium** builds bone, and you are building much of your adult skeleton right now. Find it in milk, yoghurt, cheese and plant drinks with added calcium.
- **Iron** helps your blood carry oxygen. Find it in meat, beans, lentils and many breakfast cereals. You need more if you have periods.
- **Vitamin D** helps you take in calcium. It comes from sunlight, oily fish and eggs. Many people run low in winter, so ask a parent or carer about your local health advice.

## Rest days are eating days

Your body does its repairs between sessions, and growing never takes a day off. Keep your usual meals when you aren’t training.

The targets in the **Fuel** tab are rough estimates, not limits. The app can’t tell when you are having a growth spurt. If the rings are full and you are hungry, eat.

## Signs that you are running low

It is easy to fall short by accident, especially when clubs fill your lunch break. Look out for:

- Feeling tired, cold, dizzy or snappy much of the time
- Getting weaker although you are training
- Catching every cold, or injuries that heal slowly
- Periods that stop, which is never just a normal part of training

These can have other causes too, so tell a parent, carer or school nurse, and see a doctor.

Talk to an adult you trust if food or logging it makes you worried or guilty, or if you are worried about a friend. It is fine to stop logging. If there isn’t always enough food at home, a teacher can help privately. If you fast for your faith, plan lighter sessions with your family and coach.

## Try it next session

- The night before, put **two snacks** in your bag.
- Eat one an hour or two before training and the other on the way home.
- Notice how much energy you have in the last ten minutes of the session.`,
    quiz: [
        {
            question: 'Why can an active teenager need more food than an adult?',
            options: [
                'Teenagers digest less of their food',
                'Teenagers are growing as well',
                'Teenagers can’t store any energy',
            ],
            correctIndex: 1,
            explanation:
                'Building new bone, blood and muscle takes energy on top of daily life and training.',
        },
        {
            question:
                'Your rings in the Fuel tab are full, but you are still hungry. What should you do?',
            options: [
                'Drink water and wait until morning',
                'Do some extra exercise first',
                'Eat now and skip breakfast',
                'Have something more to eat',
            ],
            correctIndex: 3,
            explanation:
                'The targets are estimates, not limits. Hunger tells you things that the app can’t know.',
        },
        {
            question: 'How should you eat on a day without training?',
            options: [
                'Keep to your usual meals',
                'Leave out the starchy foods',
                'Have about half as much',
            ],
            correctIndex: 0,
            explanation: 'Rest days are when your body repairs itself, and you are still growing.',
        },
        {
            question:
                'A friend often misses lunch, feels dizzy and is getting weaker. What helps most?',
            options: [
                'Suggesting a vitamin tablet',
                'Keeping it secret for them',
                'Telling an adult you both trust',
                'Finding them a new routine',
            ],
            correctIndex: 2,
            explanation:
                'These can be signs of eating too little or of being unwell. An adult can get them proper help.',
        },
    ],
};
