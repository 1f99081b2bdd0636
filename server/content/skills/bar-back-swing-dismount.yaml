name: Back-swing dismount
japaneseName: 後ろ振り跳び下り
japaneseReading: うしろふりとびおり
taskGroup: hanging-swings
position: 2
stage: secondary
preparatorySkillIds: [bar-long-hang-swing]
explanation: >-
  Every swing has a tiny pause at each end, and this dismount uses the one at the back. Swing
  backwards with a long body. As you rise, press down on the bar with straight arms, which lifts
  your chest and stops your heels from flying up. When you feel the pause, open both hands
  together. You are hardly moving, so you drop straight down. Keep looking at the bar, stay
  upright and bend your knees as you meet the mat.
keyPoints:
  - text: Swing back through the bottom with a long body.
    keyframe: swing back
  - text: Press on the bar as you rise behind it.
    keyframe: press down
  - text: Open both hands in the pause at the top.
    keyframe: let go
  - text: Drop upright and land softly, facing the bar.
    keyframe: landing
feelCues: ['Press, pause, drop', Down like a lift, Quiet feet]
commonMistakes:
  - symptom: You fly backwards and stumble when you land.
    correction: Hold on a moment longer, until the swing has stopped rising.
    remedialSkillId: bar-long-hang-swing
  - symptom: You tip forwards onto your hands.
    correction: Push the bar down before you let go, and keep your eyes on it.
    remedialSkillId: bar-cast-off
safetyNote: Begin with a low swing, with your coach at the landing spot and mats reaching well behind the bar.
requiresInstructor: true
quiz:
  - prompt: What do your arms do as the back swing rises?
    options: [Pull you to the bar, Go floppy, Press the bar down]
    correctIndex: 2
    reason: The press lifts your chest so that you fall feet first.
  - prompt: When do you open your hands?
    options: [In the pause at the top, As you pass the bottom, On the way forwards again]
    correctIndex: 0
    reason: With no speed left, you drop straight to the mat.
  - prompt: How do your hands leave the bar?
    options: [Strong hand first, Both together, Left first]
    correctIndex: 1
    reason: One hand at a time would twist you in the air.
  - prompt: What are you facing when you land?
    options: [The wall behind, A post, The bar]
    correctIndex: 2
    reason: There is no turn, so the bar stays in front of you.
  - prompt: You keep stumbling backwards. What is the likely cause?
    options: [You bend your knees to land, You let go too early, You swing too low]
    correctIndex: 1
    reason: An early release leaves you still travelling away from the bar.
