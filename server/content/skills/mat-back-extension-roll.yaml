name: Back extension roll
japaneseName: 後転倒立
japaneseReading: こうてんとうりつ
taskGroup: backward-rolls
position: 4
stage: elementary-5-6
preparatorySkillIds: [mat-pike-backward-roll, mat-assisted-handstand]
explanation: >-
  Here a backward roll turns upwards and grows into a handstand. Fold, sit back with straight legs
  and roll fast. Watch your toes. When your palms are down and your toes are above your face,
  shoot them at the ceiling by opening your hips. Push with your arms at exactly the same time.
  Your rising legs make you light for a moment, so good timing matters more than big muscles.
  Finish tall on your hands, then step down into a lunge.
keyPoints:
  - text: Sit back with long legs to build up speed.
    keyframe: sit back
  - text: Get your palms down early, as your toes come above your face.
    keyframe: hands plant
  - text: Shoot your toes at the ceiling.
    keyframe: hips open
  - text: Push until your arms lock and look at your hands.
    keyframe: handstand
  - text: Bring one leg down, then the other.
    keyframe: step down
feelCues: [Toes up like a rocket, Kick and push as one, Suddenly light]
commonMistakes:
  - symptom: Your legs fly out backwards and you land in a plank.
    correction: Open your hips sooner and aim at a spot right above you.
    remedialSkillId: mat-candlestick
  - symptom: Your legs go up but your head stays on the mat.
    correction: Plant your hands earlier and begin the push together with the leg shot.
    remedialSkillId: mat-pike-backward-roll
  - symptom: You arch and wobble at the top.
    correction: Keep your tummy tight and wait for straight arms before you look at the mat.
    remedialSkillId: mat-assisted-handstand
safetyNote: Learn it with your coach lifting your legs, so that you cannot sink back onto your head.
requiresInstructor: true
quiz:
  - prompt: When do you open your hips?
    options: [As your bottom lands, With toes above your face, When your toes near the floor]
    correctIndex: 1
    reason: From there your legs can travel straight up.
  - prompt: Where do you aim your toes?
    options: [At the wall behind, At the mat, At the ceiling]
    correctIndex: 2
    reason: Your body follows wherever your toes are sent.
  - prompt: When do your arms push?
    options: [As your hips open, After your legs stop, Before you roll]
    correctIndex: 0
    reason: Rising legs take weight off your arms for an instant.
  - prompt: You land in a plank. What probably happened?
    options: [You opened too early, You opened too late, You pushed too hard]
    correctIndex: 1
    reason: Once your feet have gone past your head, they shoot backwards.
  - prompt: How do you leave the handstand?
    options: [Drop to your knees, Lower onto your head, Step into a lunge]
    correctIndex: 2
    reason: Stepping down on straight arms keeps your head well clear.
