name: Pike rock and roll
japaneseName: 足を伸ばしたゆりかご
japaneseReading: あしをのばしたゆりかご
taskGroup: rolling-drills
position: 6
stage: elementary-3-4
preparatorySkillIds: [mat-rock-and-roll]
explanation: >-
  Sit with your legs straight out in front and your toes pointed. Round your back and rock
  backwards, letting your legs swing up and over your face. At the same time, pat the mat beside
  your ears with flat palms. Then rock forward and lower your heels quietly. Your knees stay
  locked the whole time. This teaches your back to be round while your legs are long, which is
  just what straddle and pike rolls need.
keyPoints:
  - text: Sit with locked knees and pointed toes.
    keyframe: long sit
  - text: Curl backwards and let your long legs follow.
    keyframe: round back
  - text: Pat the mat by your ears as your feet pass your face.
    keyframe: hands plant
  - text: Rock up to sitting and land your heels gently.
    keyframe: heels down
feelCues: ['Round back, ruler legs', Pat and come back, Quiet heels]
commonMistakes:
  - symptom: Your knees bend and drop towards your nose.
    correction: Make the rock smaller and push your toes as far away as they will go.
    remedialSkillId: mat-rock-and-roll
safetyNote: Turn back while you are still on your shoulder blades, before any weight reaches your neck.
requiresInstructor: false
quiz:
  - prompt: What do your knees do as you rock back?
    options: [Stay locked, Bend to your chest, Open wide]
    correctIndex: 0
    reason: Keeping them tight is the whole point of this drill.
  - prompt: Where do your palms pat the mat?
    options: [Beside your hips, Far out to the sides, Beside your ears]
    correctIndex: 2
    reason: That is where they will push in a backward roll.
  - prompt: How far do your feet travel?
    options: [Just off the mat, Past your face, Down to the floor behind]
    correctIndex: 1
    reason: Feet over your face lift your hips without loading your neck.
