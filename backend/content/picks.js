const buildPick = ({ title, studied, found, limitations, source, doi }) => ({
    title,
    summary: [
        `What was studied: ${studied}`,
        `What was found: ${found}`,
        `What it doesn't show: ${limitations}`,
        `Source: ${source}`,
    ].join('\n\n'),
    paperUrl: `https://doi.org/${doi}`,
});

/**
 * The club picks that a new club starts with. The findings are model-labelled from abstracts and
 * excerpts, not full texts.
 */
export const BUILT_IN_PICKS = [
    {
        title: 'Is strength training safe at your age?',
        studied:
            'The American Academy of Pediatrics, an organisation of children’s doctors, reported on what is known about strength training for children and teenagers.',
        found: 'Injuries are few when technique is good and training is supervised. Moves that use only your own body count as strength training, and you can benefit even if you play no sport. Children get stronger mostly because their nerves get better at using their muscles.',
        limitations:
            'That lifting without supervision or with poor technique is safe. Nor is it a green light for everyone: with some health conditions, you need medical advice before you start.',
        source: 'Stricker, 2020, Pediatrics.',
        doi: '10.1542/peds.2020-1011',
    },
    {
        title: 'Most reported injuries in young lifters were accidents',
        studied:
            'Researchers reviewed published work on young people who lift, to see how injuries happen and whether training might prevent injuries in sport.',
        found: 'Most of the reported lifting injuries were accidents. Some were linked to a lack of coaching, poor technique or unsuitable weights. Varied training that starts before the season may reduce sports injuries.',
        limitations:
            'That lifting has no risks, or that training is certain to keep you from getting hurt in sport. What it says about safety depends on a qualified adult supervising every session.',
        source: 'Faigenbaum, 2010, British Journal of Sports Medicine.',
        doi: '10.1136/bjsm.2009.068098',
    },
    {
        title: 'Can a warm-up prevent injuries?',
        studied:
            'A trial followed 1,892 girls aged 13 to 17 at football clubs in Norway for eight months. Chance decided which clubs were given a special warm-up programme.',
        found: 'Compared with the other clubs, those with the programme had about a third fewer injuries overall. Severe injuries were roughly halved, and so were overuse injuries, the kind that build up over time.',
        limitations:
            'A clear answer to its main question, which was about leg injuries. There were fewer, but that difference could have been down to chance. It looked only at girls playing football, so results may differ for boys or in a gym.',
        source: 'Soligard, 2008, BMJ.',
        doi: '10.1136/bmj.a2469',
    },
    {
        title: 'An hour a day: how active should you be?',
        studied:
            'Researchers summed up the evidence behind the World Health Organization’s activity guidelines for ages 5 to 17. The update drew on 21 reviews of earlier research.',
        found: 'The advice is to average at least 60 minutes of activity a day. On three or more days a week, include exercise that makes you breathe hard and exercise that strengthens muscles and bones. The paper notes that 81% of 11 to 17-year-olds worldwide fall short.',
        limitations:
            'That you must reach an hour every single day, or get there straight away. The figure is an average, and the advice is to build up gradually.',
        source: 'Chaput, 2020, International Journal of Behavioral Nutrition and Physical Activity.',
        doi: '10.1186/s12966-020-01037-z',
    },
    {
        title: 'Young athletes need food for growing as well as training',
        studied:
            'Sports Dietitians Australia, a group of specialists in food for sport, set out its advice on what teenage athletes need to eat.',
        found: 'Food has to cover both growth and training. Have carbohydrate and protein through the day, especially after a session. Calcium, vitamin D and iron are the nutrients likely to run short. Ordinary food is recommended over supplements.',
        limitations:
            'Exactly how much you need, or whether you are low in anything. It is general advice, not an experiment. If you are worried, talk to a parent or carer and a doctor.',
        source: 'Desbrow, 2014, International Journal of Sport Nutrition and Exercise Metabolism.',
        doi: '10.1123/ijsnem.2014-0031',
    },
    {
        title: 'Energy drinks are not sports drinks',
        studied:
            'A report from the American Academy of Pediatrics asked whether sports drinks and energy drinks are suitable for children and teenagers.',
        found: 'The two are different things. Energy drinks contain stimulants, such as caffeine, which speed up parts of your body and brain. The report says that these are unsuitable for children and teenagers. It also warns about having sugary sports drinks often.',
        limitations:
            'What to drink for hard endurance sport, such as a very long race, which the report leaves out. If you train like that, ask your coach or doctor.',
        source: 'Schneider, 2011, Pediatrics.',
        doi: '10.1542/peds.2011-0965',
    },
    {
        title: 'How much sleep do you really need?',
        studied:
            'For the American Academy of Sleep Medicine, 13 experts looked at 864 scientific articles and agreed on how much sleep children and teenagers need.',
        found: 'Ages 6 to 12 need 9 to 12 hours a day, and ages 13 to 18 need 8 to 10. Getting enough was linked to better focus, learning and mental health. Too little was linked to accidents and injuries.',
        limitations:
            'The exact number that suits you, since it gives a range for each age. A link is also not a promise that more sleep will fix a problem. If you often sleep badly, tell a parent, carer or doctor.',
        source: 'Paruthi, 2016, Journal of Clinical Sleep Medicine.',
        doi: '10.5664/jcsm.5866',
    },
    {
        title: 'Short sleep and sports injuries: is there a link?',
        studied:
            'At one school, 112 athletes aged 12 to 18 answered a survey. Researchers compared how long they said they slept with records of their past injuries.',
        found: 'Those who slept under eight hours a night were 1.7 times as likely to have been injured as those who slept eight hours or more.',
        limitations:
            'That short sleep caused the injuries. Something else could lie behind both. The study was also small, so the true figure could be anywhere from no difference to three times as likely, and other schools might get different results.',
        source: 'Milewski, 2014, Journal of Pediatric Orthopaedics.',
        doi: '10.1097/BPO.0000000000000151',
    },
].map(buildPick);
