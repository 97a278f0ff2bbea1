export default {
    title: 'Progressing safely, one step at a time',
    topic: 'Training',
    body: `A few weeks in, something good happens: the weight that used to feel hard starts to feel ordinary. Your body has adapted. To keep getting stronger, you ask it for slightly more. Coaches call this **progressive overload**, and the important word is “slightly”.

## Why small steps win

Strength can rise quickly when you are new. Tendons, which join muscle to bone, take longer to adapt. While you are growing, your bones also have softer areas near their ends, called growth plates, which don’t like sudden jumps in work.

So being able to heave a weight up once doesn’t mean that all of you is ready to train with it. Small steps let every part keep up.

## Reps first, then weight

Choose a range, such as 8 to 12 reps. Start at the bottom and add reps as they become comfortable. On a seated row, it could go like this:

- **Week 1:** 2 sets of 8 with 20 kg
- **Week 2:** 2 sets of 10 with 20 kg
- **Weeks 3 and 4:** 2 sets of 12 with 20 kg
- **Week 5:** 2 sets of 8 with 22 kg

When you reach the top of the range with good technique in two sessions running, ask your coach about adding weight. **About 5 to 10 per cent** is plenty. On 20 kg, that is only 1 or 2 kg. Then drop back to 8 reps and climb again.

Watch out with dumbbells. Going from 4 kg to 6 kg sounds tiny, but it is 50 per cent more! If there is nothing in between, ask the coach for another way up.

## Other ways to move forward

Weight is only one of the dials you can turn. You could also:

- Lower the weight more slowly.
- Pause at the hardest point.
- Go from two sets to three.
- Try a harder version, such as push-ups on a lower bench.

**Turn one dial at a time.** If you change three things and your elbow starts to ache, you won’t know which one caused it.

## Count your whole week

Your body doesn’t keep separate totals for club, PE, dance and Saturday’s match. Leave a day between lifting sessions, and keep one or two days a week free of hard training. In a week full of matches or exams, repeating last week’s numbers is a good result.

After a holiday or an illness, start lighter than where you stopped and build back over a few sessions. It usually returns faster than it first came.

## When the numbers stop rising

Nobody sets a record every week. Progress looks like a staircase with some long, flat landings. If you are stuck, check the basics before adding work: are you sleeping enough, eating enough and taking rest days?

If you keep getting weaker, feel tired all the time or have an ache that won’t leave, tell your coach and a parent or carer. You may need more rest, or a visit to the doctor.

## Try it next session

- Choose one exercise and look at what you logged last time.
- Keep the same weight and add **one tidy rep** to each set.
- If that rep isn’t there today, match last time and try again next week.`,
    quiz: [
        {
            question:
                'You row 30 kg well and your coach agrees that you can go up. Which step is sensible?',
            options: ['32 kg', '36 kg', '40 kg', '45 kg'],
            correctIndex: 0,
            explanation: 'A step of 5 to 10 per cent on 30 kg is 1.5 to 3 kg.',
        },
        {
            question: 'Why take small steps even when your muscles feel ready for more?',
            options: [
                'Big steps make you less flexible',
                'Muscles can only adapt once a month',
                'Tendons and bones need more time',
            ],
            correctIndex: 2,
            explanation: 'Strength can rise faster than tendons and growing bones adapt.',
        },
        {
            question: 'You are back after three weeks away. Where do you start?',
            options: [
                'Heavier, to make up for lost time',
                'With exactly the same weights',
                'With a test of your maximum',
                'Lighter than where you stopped',
            ],
            correctIndex: 3,
            explanation:
                'A few lighter sessions let your body get used to lifting again, and strength soon returns.',
        },
        {
            question: 'Your numbers haven’t moved for two weeks. What should you do first?',
            options: [
                'Add weight and sets together',
                'Check your sleep, food and rest days',
                'Practise that lift every day',
            ],
            correctIndex: 1,
            explanation:
                'Flat patches are normal, and more work won’t help if you aren’t recovering from what you already do.',
        },
    ],
};
