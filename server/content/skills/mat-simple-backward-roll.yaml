name: Backward roll to knees
japaneseName: 後ろ転がり
japaneseReading: うしろころがり
taskGroup: rolling-drills
position: 5
stage: elementary-1-2
preparatorySkillIds: [mat-rock-and-roll]
explanation: >-
  Going over backwards feels strange at first, because you cannot see where you are heading. Start
  low, sitting in a tuck with your hands beside your ears like a rabbit's. Rock back briskly and
  bring your knees with you. When your palms touch the mat and your bottom goes over your head,
  press with both hands. Your toes find the mat behind you, and then your knees come down softly.
  Lift your chest and you are kneeling.
keyPoints:
  - text: Sit in a tuck and make rabbit ears with your hands.
    keyframe: palms up
  - text: Rock back and bring your knees along.
    keyframe: round back
  - text: Press on both palms as your bottom passes your head.
    keyframe: hips over
  - text: Put your toes down first, then your knees.
    keyframe: knees down
feelCues: [Rabbit ears, Knees come with me, 'Toes, then knees']
commonMistakes:
  - symptom: Your hands get trapped with the palms facing up.
    correction: Rock back a few times just to pat the mat with flat palms, before you try going over.
    remedialSkillId: mat-rock-and-roll
safetyNote: Have your coach beside you, and keep your nose pointing at your knees so that your neck does not twist.
requiresInstructor: true
quiz:
  - prompt: Where do your hands wait at the start?
    options: [Around your shins, Next to your ears, On the mat behind you]
    correctIndex: 1
    reason: From there they reach the mat in time to help.
  - prompt: What do you do as your bottom goes over?
    options: [Press with both hands, Turn your head to look, Stretch out flat]
    correctIndex: 0
    reason: Pressing takes your weight off your neck.
  - prompt: What lands first behind you?
    options: [Your knees, Your tummy, Your toes]
    correctIndex: 2
    reason: Toes go first so that your knees can land softly.
