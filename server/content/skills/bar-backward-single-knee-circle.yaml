name: Backward single-knee circle
japaneseName: 後方片膝掛け回転
japaneseReading: こうほうかたひざかけかいてん
taskGroup: backward-leg-circles
position: 1
stage: elementary-3-4
preparatorySkillIds: [bar-single-knee-swing-up, bar-single-knee-swing, bar-stride-support]
explanation: >-
  Start on top of the bar with one leg in front and your palms facing backwards. This is overgrip.
  Swing the back leg and your hips backwards until the bar catches behind your front knee. Then fall
  back with long arms, as far from the bar as you can. A big circle on the way down gives you speed.
  On the way up, pull closer to make the circle small, and that speed lifts you to the top. Bring
  your wrists over the bar and sit tall.
keyPoints:
  - text: Slide your hips back until your knee catches the bar.
    keyframe: knee catches
  - text: Fall backwards on long arms.
    keyframe: long arms
  - text: Sweep your straight leg under the bar and up.
    keyframe: under the bar
  - text: Pull in and bring your wrists over the top.
    keyframe: turn wrists
feelCues: ['Big down, small up', My knee is a hook, My long leg draws a circle]
commonMistakes:
  - symptom: You run out of speed and swing back under the bar.
    correction: Start taller and keep your elbows straight until you pass the bottom.
    remedialSkillId: bar-stride-support
  - symptom: The bar slips down your calf.
    correction: Pull your front heel towards your bottom all the way round.
    remedialSkillId: bar-single-knee-swing
safetyNote: Keep both hands in overgrip, because an undergrip can peel off as you fall back. Pad the bar behind your knee and have your coach beside you.
requiresInstructor: true
quiz:
  - prompt: Where does the bar sit while you circle?
    options: [Behind your knee, On your tummy, Under your ankle]
    correctIndex: 0
    reason: Your bent knee hooks you safely onto the bar.
  - prompt: How are your arms as you fall back?
    options: [Tightly bent, Crossed, Straight]
    correctIndex: 2
    reason: Straight arms make a bigger, faster fall.
  - prompt: What does your free leg do?
    options: [Hooks the bar too, Sweeps round straight, Tucks to your chest]
    correctIndex: 1
    reason: A long, swinging leg adds power to the circle.
  - prompt: When do you pull closer to the bar?
    options: [Before you fall, On the way down, On the way up]
    correctIndex: 2
    reason: A smaller circle is easier to finish at the top.
  - prompt: How does the circle begin?
    options: [Your chest dives forward, Your hips swing back, One hand lets go]
    correctIndex: 1
    reason: Moving your hips back slides the bar into your knee.
