name: Spotted handstand forward roll
japaneseName: 補助倒立前転
japaneseReading: ほじょとうりつぜんてん
taskGroup: forward-rolls
position: 4
stage: elementary-5-6
preparatorySkillIds:
  [mat-forward-roll, mat-assisted-handstand, mat-wall-walk, mat-elevated-feet-forward-roll]
explanation: >-
  This joins a handstand to a forward roll, with a partner as your brake. Kick up and let them
  catch you from the side. Stretch tall, then say that you are ready and lean your toes a little
  past your hands. Now bend your elbows slowly and bring your chin to your chest. Your partner
  holds some of your weight until your shoulders are on the mat. Going slowly lets you learn the
  order: lean first, lower second, roll last.
keyPoints:
  - text: Stretch tall while your partner catches you.
    keyframe: handstand
  - text: Let your toes lean just past your hands.
    keyframe: tip
  - text: Bend your elbows slowly and bring your chin to your chest.
    keyframe: chin in
  - text: Rest your shoulders down before your partner lets go.
    keyframe: shoulders down
  - text: Curl up and roll onto your feet.
    keyframe: heels in
feelCues: ['Lean, lower, roll', Down like a slow lift, Shoulders land softly]
commonMistakes:
  - symptom: Your arms fold as soon as you are upside down.
    correction: Count to two in a tall handstand before you start to lean.
    remedialSkillId: mat-assisted-handstand
  - symptom: You keep watching your hands and your head gets in the way.
    correction: When your elbows start to bend, move your eyes to your own chest.
    remedialSkillId: mat-elevated-feet-forward-roll
safetyNote: Your coach must show your partner how to hold you. They keep hold until your shoulders are down.
requiresInstructor: true
quiz:
  - prompt: What comes straight after the tall handstand?
    options: [A small lean, Bent knees, A quick arm bend]
    correctIndex: 0
    reason: Leaning first aims your shoulders at the mat instead of your head.
  - prompt: When does your partner let go?
    options: [As you start to lean, Once your shoulders are down, When your elbows begin to bend]
    correctIndex: 1
    reason: They are your brake for the whole way down.
  - prompt: How do your elbows bend?
    options: [All at once, One after the other, Slowly together]
    correctIndex: 2
    reason: Slow, even arms give you time to tuck your head.
  - prompt: Where do you look while you lower?
    options: [At your fingers, At your chest, At your partner]
    correctIndex: 1
    reason: That curls your head out of the way.
  - prompt: Which part should take the landing?
    options: [Your shoulders, The top of your head, Your bottom]
    correctIndex: 0
    reason: From your shoulders you can roll along the rest of your back.
