export default {
    title: 'A warm-up that works',
    topic: 'Training',
    body: `You have been folded into a school chair for hours, and now you want your legs to squat, sprint or jump. Give them some notice. **Five to ten minutes** is all it takes.

A warm-up sends more blood to your muscles, helps your joints move freely and gets your mind out of double maths. It is also your chance to notice a sore ankle or a stiff shoulder before there is a weight in your hands.

## Step 1: get warm

Spend about three minutes on something easy that uses your whole body. Jog, skip, row, cycle or do star jumps. Start slowly and speed up a little each minute.

You are ready to move on when you feel warm and are breathing faster, but **could still chat to a friend**. If you are gasping, you have started the workout early. On a cold day, take longer and keep a layer on.

## Step 2: get moving

Now take your joints through the movements they are about to make. Begin small and let each rep get a little bigger:

- 10 arm circles forwards and 10 backwards
- 8 leg swings on each side, holding a wall
- 6 slow squats, pausing at the bottom
- 6 walking lunges
- 3 inchworms: bend down, walk your hands out to a plank, then walk them back

These are called **dynamic stretches**, because you keep moving. Stretches that you hold still can help your flexibility, but they don’t make you warm, so they fit better at the end of the session. Never bounce or force a stretch.

## Step 3: rehearse

Finish with an easy version of whatever comes first. Before sprints, do a few runs that get gradually faster. Before lifting, do a light set or two of that same lift.

Say your plan is goblet squats with an 8 kg dumbbell:

1. Do 8 squats with no weight.
2. Do 5 with 4 kg.
3. Rest for a minute, then start your main sets with 8 kg.

Treat the light reps as seriously as the heavy ones. Put your feet in the same place and move at the same speed. When you switch to a very different exercise, such as going from squats to a press, give that one a light set too.

## Does it really help?

Researchers in Norway followed 1,892 girls aged 13 to 17 through a football season. Teams given a planned warm-up had about a third fewer injuries overall. The result for leg injuries alone was less certain, and football is not lifting, but it is an encouraging sign. The study was published in a medical journal, the BMJ, in 2008.

No warm-up makes you injury-proof. If something hurts while you are warming up, tell the coach before going further. And if you turn up late, **drop an exercise from the end and keep the warm-up.**

## Try it next session

- Time yourself: three minutes to get warm, three to get moving and two to rehearse.
- Log your light sets in the **Train** tab and mark them as warm-ups.
- Notice how your first main set feels. If it is smoother than usual, you have found your routine.`,
    quiz: [
        {
            question: 'Which of these is a dynamic stretch?',
            options: [
                'Holding your toes for 30 seconds',
                'Sitting still with your legs wide',
                'Swinging one leg to and fro',
            ],
            correctIndex: 2,
            explanation:
                'Dynamic means moving. Stretches that you hold still fit better at the end.',
        },
        {
            question:
                'You are warm, and goblet squats with 10 kg come first. What is the best next step?',
            options: [
                'A few lighter goblet squats',
                'One set with 14 kg, so 10 feels easy',
                'As many push-ups as you can do',
                'Ten minutes of sitting to save energy',
            ],
            correctIndex: 0,
            explanation:
                'A light set of the same lift rehearses the movement without tiring you out.',
        },
        {
            question: 'You arrive ten minutes late. How do you fit your session in?',
            options: [
                'Skip the warm-up and lift slowly',
                'Warm up, then do one exercise fewer',
                'Warm up, then take no rests between sets',
                'Lift first and stretch for longer afterwards',
            ],
            correctIndex: 1,
            explanation:
                'Your body needs the same warm-up and rests whatever the clock says. One missed exercise costs very little.',
        },
    ],
};
