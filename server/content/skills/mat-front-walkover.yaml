name: Front walkover
japaneseName: 前方倒立回転
japaneseReading: ぜんぽうとうりつかいてん
taskGroup: handstand-rotations
position: 5
stage: elementary-5-6
preparatorySkillIds: [mat-handstand-to-bridge]
explanation: >-
  A walkover is one giant step taken upside down. Kick up with your legs wide apart, one in front
  and one behind, and keep them that way. Your leading leg arches over until its foot lands close
  to your hands. There is no jump, because a hand or a foot is always on the mat. Push your hips
  forward over that foot and reach your other leg away. Your body unrolls from the bottom upwards:
  hips, then chest, and finally head and arms.
keyPoints:
  - text: Pass over your hands with your legs in a wide split.
    keyframe: wide split
  - text: Open your shoulders as your leading leg reaches over.
    keyframe: arch
  - text: Land that foot close to your hands, with the other leg high.
    keyframe: lead foot
  - text: Press your hips forward over your standing foot.
    keyframe: hips forward
  - text: Let your head and arms come up last.
    keyframe: arms last
feelCues: [One giant step, 'Hips, chest, then head', Top leg pulls me up]
commonMistakes:
  - symptom: Your foot lands far away and you get stuck in the bridge.
    correction: Hold your shoulders back for longer and curl that foot in underneath you.
    remedialSkillId: mat-handstand-to-bridge
  - symptom: You throw your head forward and sit down.
    correction: Follow your fingers with your eyes all the way to standing.
    remedialSkillId: mat-bridge
safetyNote: >-
  This needs a warm, bendy back and a coach supporting your waist. Do only a few at a time, and
  stop if your back aches.
requiresInstructor: true
quiz:
  - prompt: How are your legs as you pass over your hands?
    options: [Squeezed together, Tucked, Split wide]
    correctIndex: 2
    reason: A split lets one foot land while the other leg balances you.
  - prompt: Where should your first foot land?
    options: [Near your hands, As far away as it can, Off to one side]
    correctIndex: 0
    reason: You can only stand up once your weight is over that foot.
  - prompt: What moves forward first as you stand up?
    options: [Your chin, Your hips, Your elbows]
    correctIndex: 1
    reason: Hips going forward carry your weight off your hands.
  - prompt: What arrives last?
    options: [Head and arms, Hips and tummy, Your knees]
    correctIndex: 0
    reason: Leaving them behind keeps the arch that lifts you.
  - prompt: When are you flying in a walkover?
    options: [Just after the kick, At no time, Just before you land]
    correctIndex: 1
    reason: Your foot comes down before your hands let go.
