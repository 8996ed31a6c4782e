import type { AwardContent, Category } from '@varsity99/core';

export const INDIVIDUAL_AWARD_TEMPLATES: Record<Category, [points: number, note: string | null][]> =
  {
    performance: [
      [2, 'Morning lift'],
      [3, 'Great practice effort'],
      [3, null],
      [4, 'Finished every sprint through the line'],
      [4, 'Footwork looked sharp in individual drills'],
      [5, 'Won every rep in one-on-ones'],
      [6, 'Took a tenth off the 40 since August'],
      [7, 'Power clean up 15 lb with textbook form'],
      [8, 'New squat PR. The whole weight room stopped to watch.'],
    ],
    classroom: [
      [2, 'Prepared for class'],
      [2, 'Study hall'],
      [3, 'Came in before school for help with geometry'],
      [4, 'Got the history discussion going with a great question'],
      [4, 'No missing assignments this month'],
      [5, 'Rewrote the essay without being asked, and it showed'],
      [6, 'Aced the chemistry test'],
      [8, 'Brought Algebra II up a full letter grade'],
    ],
    program: [
      [2, 'Set up the field before practice'],
      [3, 'Voluntary workout'],
      [3, 'Extra film session at lunch'],
      [3, 'Loudest voice in the stands at the volleyball match'],
      [4, 'Ran the chains for the middle school game'],
      [5, 'Read to second graders at Lincoln Elementary'],
      [7, 'Organized the canned food drive'],
    ],
    citizen: [
      [2, 'Helped a teammate'],
      [3, 'Took hard coaching and fixed it on the next rep'],
      [3, 'First to pick up a teammate after a tough drop'],
      [4, 'Led by example'],
      [4, 'Stayed late to walk the freshmen through the playbook'],
      [5, 'Swept the locker room when nobody was watching'],
      [
        10,
        'A parent called to say you sat with a new student at lunch all week and introduced them around. That is who we want to be.',
      ],
    ],
  };

export const WEEKEND_AWARDS: AwardContent[] = [
  { category: 'program', points: 5, note: 'Morning shift at the food bank', isPublic: true },
  { category: 'program', points: 5, note: 'Coached at the youth flag clinic', isPublic: true },
  { category: 'program', points: 4, note: 'Riverside Park cleanup crew', isPublic: true },
  { category: 'performance', points: 2, note: 'Weekend recovery run', isPublic: true },
];

export const TEAM_AWARDS: AwardContent[] = [
  { category: 'performance', points: 3, note: 'Best practice of the year so far', isPublic: true },
  { category: 'performance', points: 2, note: 'Everyone on time for lift', isPublic: true },
  { category: 'program', points: 3, note: 'Packed the stands for girls’ soccer', isPublic: true },
  { category: 'citizen', points: 2, note: 'Left the bus spotless', isPublic: true },
  { category: 'classroom', points: 3, note: 'Whole team passed grade check', isPublic: true },
];
