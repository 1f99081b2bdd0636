name: Forward-swing dismount
japaneseName: 前振り跳び下り
japaneseReading: まえふりとびおり
taskGroup: hanging-swings
position: 4
stage: secondary
preparatorySkillIds: [bar-back-swing-dismount]
explanation: >-
  In this dismount you leave the bar at the front of the swing and land with your back to it. Kick
  your legs forwards as you rise, then put the brakes on them and push your hips open. Stopping
  your legs passes their speed to your chest, so your body starts to come upright. Near the top,
  push the bar away behind your head with straight arms. Fly in a long shape, look ahead and bend
  your knees to land.
keyPoints:
  - text: Kick your legs up after you pass the bottom.
    keyframe: kick
  - text: Stop your legs, open your hips and push the bar behind you.
    keyframe: push away
  - text: Fly tall with your eyes looking ahead.
    keyframe: flight
  - text: Land on bent knees with your back to the bar.
    keyframe: landing
feelCues: ['Kick, stop, open', Throw the bar behind me, Stand up in the air]
commonMistakes:
  - symptom: Your feet shoot ahead and you sit down on landing.
    correction: Brake your legs and press your hips forwards before your hands open.
    remedialSkillId: bar-long-hang-swing
  - symptom: You travel low and fast, and have to run out of it.
    correction: Use a gentler swing and wait until it has almost stopped rising.
    remedialSkillId: bar-back-swing-dismount
safetyNote: Letting go with your feet high can tip you onto your back, so your coach must support you over a thick mat.
requiresInstructor: true
quiz:
  - prompt: What do your legs do right after the kick?
    options: [Keep rising over the bar, Tuck in, Brake sharply]
    correctIndex: 2
    reason: When your legs slow down, your chest comes up.
  - prompt: What shape are your hips when you let go?
    options: [Pushed open, Tightly folded, Twisted]
    correctIndex: 0
    reason: Open hips bring your feet down below you.
  - prompt: Which way do you push the bar?
    options: [Down to your hips, Behind your head, Off to one side]
    correctIndex: 1
    reason: That push sends your shoulders forwards over your feet.
  - prompt: When do you leave the bar in this dismount?
    options: [Near the front peak, Right at the bottom, At the top of the back swing]
    correctIndex: 0
    reason: Close to the top you have height and very little speed.
  - prompt: Which way are you facing when you land?
    options: [Back towards the bar, Sideways, Away from the bar]
    correctIndex: 2
    reason: You fly on forwards without turning round.
