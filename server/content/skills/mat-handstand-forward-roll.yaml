name: Handstand forward roll
japaneseName: 倒立前転
japaneseReading: とうりつぜんてん
taskGroup: forward-rolls
position: 6
stage: elementary-5-6
preparatorySkillIds: [mat-assisted-handstand-forward-roll]
explanation: >-
  Now you are your own brake. Lunge, kick up and show a straight handstand for a moment. Let your
  whole body start to lean, like a tall tree beginning to fall. Only then bend your arms and tuck
  your chin, so that your shoulders meet the mat just beyond your hands. Keep your toes pointing
  up while your back curls down. Bend your knees last of all. Coming from so high gives you plenty
  of speed to stand up.
keyPoints:
  - text: Show a straight handstand first.
    keyframe: handstand
  - text: Lean past upright with your arms still long.
    keyframe: tip
  - text: Tuck your chin and lower with strong arms.
    keyframe: chin in
  - text: Keep your toes high as your shoulders touch.
    keyframe: shoulders down
  - text: Bend your knees late and roll up to stand.
    keyframe: heels in
feelCues: ['Tall tree, then timber', Melt into the mat, Knees wait until last]
commonMistakes:
  - symptom: You sink straight down towards your head.
    correction: Wait until you feel your feet pass your hands before your elbows give way.
    remedialSkillId: mat-assisted-handstand-forward-roll
  - symptom: You land flat on your back with a bang.
    correction: Look for your toes as you lower and keep them pointing at the ceiling.
    remedialSkillId: mat-candlestick
  - symptom: You curl up before you ever reach a handstand.
    correction: Finish the kick and join your legs above your hands first.
    remedialSkillId: mat-assisted-handstand
safetyNote: >-
  Try it without a partner only when your coach agrees and is watching. If the kick is too small,
  step down instead of rolling.
requiresInstructor: true
quiz:
  - prompt: When do your arms begin to bend?
    options: [During the kick, After you start to lean, As soon as your legs join up]
    correctIndex: 1
    reason: The lean makes space for your head to tuck through.
  - prompt: Where do your shoulders meet the mat?
    options: [Right between your hands, Behind your hands, Just beyond your hands]
    correctIndex: 2
    reason: Landing ahead of your hands turns the drop into a roll.
  - prompt: Where do your toes point as your shoulders touch?
    options: [Up high, Back at the start, Down at the mat]
    correctIndex: 0
    reason: High toes stop your hips from crashing down.
  - prompt: Which of these bends last?
    options: [Your neck, Your elbows, Your knees]
    correctIndex: 2
    reason: A late tuck whips you round onto your feet.
  - prompt: Your kick does not reach the handstand. What now?
    options: [Step back down, Roll anyway, Bend your arms]
    correctIndex: 0
    reason: Without the lean, a roll would bring you down on your head.
