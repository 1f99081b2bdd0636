name: Frog stand
japaneseName: かえるの逆立ち
japaneseReading: かえるのさかだち
taskGroup: support-and-inversion-drills
position: 7
stage: elementary-1-2
explanation: >-
  Here you balance on your hands while staying close to the mat. Squat with your knees apart and
  spread your fingers on the mat between them. Bend your elbows to make two little shelves, and
  rest a knee on each one. Look a little way ahead and lean forward very slowly. When your head end
  weighs as much as your bottom end, your toes lift all by themselves. Feel how your fingertips
  press to keep you there. Lean back to put your feet down.
keyPoints:
  - text: Spread your fingers, with your hands as wide as your shoulders.
    keyframe: hands flat
  - text: Rest your knees just above your bent elbows.
    keyframe: knees on arms
  - text: Look ahead and lean until your toes float.
    keyframe: balance
  - text: Rock back gently onto your feet.
    keyframe: feet down
feelCues: [Knees on the shelves, Toes float away, Fingers hold the wobble]
commonMistakes:
  - symptom: You hop your feet up and topple onto your nose.
    correction: Lean slowly and lift just one foot before you try both.
    remedialSkillId: mat-bear-walk
safetyNote: Put a soft mat in front of your face, and take a rest if your wrists feel sore.
requiresInstructor: false
quiz:
  - prompt: Where do your knees rest?
    options: [On the mat, On your arms, Against each other]
    correctIndex: 1
    reason: Bent arms make shelves that hold your legs up.
  - prompt: How do your feet leave the mat?
    options: [You jump, You kick one, You lean forward]
    correctIndex: 2
    reason: Leaning moves your weight over your hands without a jolt.
  - prompt: Where should you look?
    options: [Ahead, Back at your toes, To the side]
    correctIndex: 0
    reason: A dropped head pulls you over forwards.
