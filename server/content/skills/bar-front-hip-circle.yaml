name: Tucked front hip circle
japaneseName: 前方支持回転
japaneseReading: ぜんぽうしじかいてん
taskGroup: forward-hip-circles
position: 4
stage: elementary-5-6
preparatorySkillIds:
  [bar-forward-roll-dismount, bar-forward-tuck-circle, bar-front-support, bar-hip-hang-to-support]
explanation: >-
  Push up as tall as you can, so that the bar rests on your thighs. Look ahead, bend your knees
  and fall forward with a long back. Your head draws a big circle, and that gives you speed. Wait
  until it passes under the bar, then curl up quickly with the bar tucked into your hips. Becoming
  small makes you spin faster. Whip your wrists round to the top and press down to finish where
  you started.
keyPoints:
  - text: Push tall, with your eyes looking ahead.
    keyframe: tall support
  - text: Fall with a long back and bent knees.
    keyframe: fall long
  - text: Curl up fast once your head has passed under the bar.
    keyframe: curl
  - text: Whip your wrists on top and lean over the bar.
    keyframe: turn wrists
feelCues: ['Big fall, tiny ball', 'Wait, wait, curl', Quick wrists]
commonMistakes:
  - symptom: You curl up at the start and run out of speed.
    correction: Push your chest far forward and stay long until you are upside down.
    remedialSkillId: bar-forward-roll-dismount
  - symptom: The bar slips away from your hips and you drop.
    correction: Pull your knees and chest together to trap the bar between them.
    remedialSkillId: bar-forward-tuck-circle
  - symptom: You nearly reach the top, then fall back.
    correction: Slide your hands round earlier, so that you can push instead of pull.
    remedialSkillId: bar-hip-hang-to-support
safetyNote: Pad the bar and ask your coach to lift your back through the last part. If you stall, keep gripping and lower your feet.
requiresInstructor: true
quiz:
  - prompt: What shape is your back as you begin to fall?
    options: [Curled up in a ball, Long and straight, Twisted]
    correctIndex: 1
    reason: The further your head is from the bar, the more speed you gain.
  - prompt: When do you curl up?
    options: [Before you start to fall, After you have stopped, As your head passes underneath]
    correctIndex: 2
    reason: Curling at the bottom turns your speed into a fast spin.
  - prompt: Where do you look at the start?
    options: [At your knees, Ahead, At your hands]
    correctIndex: 1
    reason: Looking ahead helps your back to stay long.
  - prompt: Where is the bar as you come up?
    options: [Tucked into your hips, Just below your kneecaps, Under your chin]
    correctIndex: 0
    reason: If the bar leaves your hips, your body drops away.
  - prompt: You almost get up but fall back. What helps?
    options: [Earlier wrists, 'A tighter, stiller grip', Head back]
    correctIndex: 0
    reason: You can only press up when your hands are above the bar.
