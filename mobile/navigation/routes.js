export const TABS = { train: 'Train', fuel: 'Fuel', club: 'Club', learn: 'Learn', me: 'Me' };

export const ROUTES = {
    tabs: 'Tabs',

    // Welcome
    welcome: 'Welcome',
    signIn: 'SignIn',
    requestCode: 'RequestCode',
    enterCode: 'EnterCode',
    setup: 'Setup',

    // Train
    activeSession: 'ActiveSession',
    exercisePicker: 'ExercisePicker',
    sessionSummary: 'SessionSummary',
    routineEditor: 'RoutineEditor',
    history: 'History',
    finishedSession: 'FinishedSession',
    sessionEditor: 'SessionEditor',
    records: 'Records',
    exercise: 'Exercise',

    // Fuel
    trends: 'Trends',
    water: 'Water',
    foodSearch: 'FoodSearch',

    // Club
    post: 'Post',
    report: 'Report',
    members: 'Members',

    // Admin
    announcementEditor: 'AnnouncementEditor',
    reportQueue: 'ReportQueue',
    adminTools: 'AdminTools',
    manageChallenges: 'ManageChallenges',
    challengeEditor: 'ChallengeEditor',
    manageEvents: 'ManageEvents',
    eventEditor: 'EventEditor',

    // Learn
    lesson: 'Lesson',
    quiz: 'Quiz',
    pick: 'Pick',
    browser: 'Browser',
    manageLessons: 'ManageLessons',
    lessonEditor: 'LessonEditor',
    managePicks: 'ManagePicks',
    pickEditor: 'PickEditor',

    // Me
    editProfile: 'EditProfile',
    targets: 'Targets',
    editTargets: 'EditTargets',
    changePassword: 'ChangePassword',
    privacy: 'Privacy',
    credits: 'Credits',
    exportData: 'ExportData',
    deleteAccount: 'DeleteAccount',
};
