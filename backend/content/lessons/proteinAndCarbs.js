export default {
    title: 'Protein and carbs from ordinary food',
    topic: 'Nutrition',
    body: `Beans on toast has never had a sponsorship deal, but it does what expensive sports foods promise. It gives you **carbohydrate** to power your training and **protein** to repair and grow. You need both, and the school canteen already serves them.

## Carbs are the fuel

Your body breaks carbohydrate down into a sugar called glucose. Your brain runs on it all day. Your muscles also pack some away, in a form called **glycogen**, ready for sprinting, jumping and lifting. When that store is low, everything feels heavier.

Build each meal around something starchy:

- Bread, wraps, pitta or chapati
- Rice, pasta, noodles or couscous
- Potatoes, yam or plantain
- Oats or other cereal

Wholegrain kinds add fibre, which is good for your gut. Close to a session, something light such as a banana or toast sits more comfortably than a big fried meal. If a video tells you that carbs are bad, scroll on. Active, growing people need plenty.

## Protein is the building material

Training gives your muscles the signal to get stronger, and protein supplies the parts. Here is roughly how much is in some everyday foods, using US Department of Agriculture figures:

- **A small cooked chicken breast (100 g):** 31 g
- **A small tin of tuna (100 g drained):** 19 g
- **A bowl of cooked lentils (200 g):** 18 g
- **Half a tin of baked beans (200 g):** 10 g
- **A serving of firm tofu (100 g):** 9 g
- **Two slices of wholemeal bread:** 8 g
- **A glass of milk (250 ml):** 8 g
- **One egg:** 6 g

So beans on two slices of toast, with a glass of milk, comes to about 26 g. You don’t need to learn these numbers. They just show how quickly normal food adds up. Most young people who eat regular meals get enough without trying.

## Spread it through the day

Your body repairs itself around the clock, so **some protein at each meal** works better than a mountain at dinner. Breakfast is the easiest one to miss: add milk, yoghurt or an egg.

Once you have enough, extra protein won’t make you extra strong. Delivering more bricks doesn’t make the builders work faster.

You don’t need meat, either. A mix of beans, lentils, tofu, seeds and grains across the day does the job. If you are vegan or have food allergies, ask a parent or carer to help you get advice from a doctor or dietitian. Vegans need a reliable source of vitamin B12.

## Put them together

After training, have both: carbs to refill and protein to repair. Try:

- A cheese, egg or tuna sandwich
- Cereal with milk or a soya drink
- Rice and dal
- Pitta and hummus

There is no need to race the clock. A meal within an hour or two is fine, and a snack fills the gap if dinner is later. The fats in foods like cheese, seeds and oily fish matter too, helping you take in vitamins and make hormones.

## Try it next session

- At lunch that day, find the carb and the protein on your plate. If one is missing, add it.
- Pack a snack for afterwards that has **one of each**, following your school’s allergy rules.`,
    quiz: [
        {
            question: 'What is glycogen?',
            options: [
                'A protein that repairs your muscles',
                'A vitamin found in wholegrain bread',
                'Carbohydrate stored for later use',
                'A waste product of hard exercise',
            ],
            correctIndex: 2,
            explanation:
                'Your muscles store carbohydrate as glycogen and use it when you sprint, jump or lift.',
        },
        {
            question: 'Which snack gives you a good amount of both carbs and protein?',
            options: [
                'An egg sandwich',
                'An apple and some grapes',
                'Slices of plain chicken',
                'A glass of orange juice',
            ],
            correctIndex: 0,
            explanation: 'The bread brings carbs to refill and the egg brings protein to repair.',
        },
        {
            question: 'When is it best to eat protein?',
            options: [
                'All together at dinner',
                'Only on training days',
                'Just before each set',
                'Some at every meal',
            ],
            correctIndex: 3,
            explanation: 'Repair and growth go on all day, so a steady supply works best.',
        },
        {
            question:
                'You already eat enough protein. What would doubling it do for your strength?',
            options: [
                'Make it rise twice as fast',
                'Make little or no difference',
                'Let you train without rest days',
            ],
            correctIndex: 1,
            explanation:
                'Once your body has the parts it needs, strength comes from practice, enough food and rest.',
        },
    ],
};
