name: Handstand to bridge
japaneseName: 倒立ブリッジ
japaneseReading: とうりつぶりっじ
taskGroup: handstand-rotations
position: 3
stage: elementary-5-6
preparatorySkillIds: [mat-assisted-handstand-to-bridge, mat-wall-walk, mat-bridge]
explanation: >-
  Think of a see-saw with your hands as its middle. From a handstand, your legs lean over one way,
  so something must lean the other way or you will crash down. That is the job of your shoulders.
  Press them back towards the place you started from, and keep watching your hands. Now your legs
  can sink slowly while your back makes a long, even curve. Bend your knees near the end, set your
  feet down quietly and stay up in the bridge. Once you are still, tuck your chin, bend your arms
  and lower your shoulders to the mat.
keyPoints:
  - text: Stretch tall with your legs joined before you tip.
    keyframe: handstand
  - text: As your toes go over, press your shoulders the opposite way.
    keyframe: shoulders back
  - text: Keep watching your hands while your knees start to bend.
    keyframe: arch
  - text: Place your feet quietly and keep your hips up.
    keyframe: feet land
feelCues: ['Toes one way, chest the other', A slow see-saw, Land like a cat]
commonMistakes:
  - symptom: Your shoulders follow your legs and your feet bang down.
    correction: Open your armpits and push your chest back past your wrists.
    remedialSkillId: mat-assisted-handstand-to-bridge
  - symptom: The bridge collapses when your feet touch.
    correction: Lock your elbows and aim your feet closer to your hands.
    remedialSkillId: mat-bridge
safetyNote: >-
  Warm up your wrists, shoulders and back, and have your coach within reach of your waist. Stop if
  your lower back pinches.
requiresInstructor: true
quiz:
  - prompt: Your legs tip over. Where do your shoulders go?
    options: [The opposite way, The same way, Down towards the mat]
    correctIndex: 0
    reason: Shoulders and legs balance each other like a see-saw.
  - prompt: What do you watch on the way down?
    options: [Your knees, The ceiling, Your hands]
    correctIndex: 2
    reason: Seeing your hands helps your upper back stay curved.
  - prompt: Which part of you should bend into the arch?
    options: [Only your waist, Shoulders and whole back, Mostly your elbows]
    correctIndex: 1
    reason: A long curve shares out the stretch so nothing pinches.
  - prompt: What does a loud landing tell you?
    options: [Your legs were joined, Your arms were too straight, You fell too fast]
    correctIndex: 2
    reason: Feet land quietly when your shoulders hold the fall back.
  - prompt: You have held the bridge. How do you get down?
    options: ['Chin in, then lower', Rest on your head first, Let your arms go]
    correctIndex: 0
    reason: Tucking your chin moves your head out of the way of the mat.
