name: Backward stride circle
japaneseName: 後方もも掛け回転
japaneseReading: こうほうももかけかいてん
taskGroup: backward-leg-circles
position: 3
stage: elementary-5-6
preparatorySkillIds: [bar-backward-single-knee-circle, bar-single-knee-swing, bar-stride-support]
explanation: >-
  This is a backward circle with your front leg straight. Begin in stride support in overgrip, palms
  facing backwards, and push down until you feel as tall as you can be. The bar should touch the
  back of your front thigh. Throw your shoulders backwards with long arms and a long back, because
  that fall is where all your speed comes from. Keep pressing the bar against the same spot on your
  thigh. As your chest comes up, flick your wrists on top and stop.
keyPoints:
  - text: Push tall, with the bar under your front thigh.
    keyframe: push tall
  - text: Throw your shoulders back on straight arms.
    keyframe: shoulders back
  - text: Hold the bar at your thigh, not your knee.
    keyframe: bar on thigh
  - text: Flick your wrists on top as your chest comes up.
    keyframe: turn wrists
feelCues: ['Tall, then fall', Thigh stuck to the bar, Shoulders draw a big wheel]
commonMistakes:
  - symptom: Your seat drops and the bar slides into your knee.
    correction: Lead with your shoulders and keep your hips close to your hands.
    remedialSkillId: bar-backward-single-knee-circle
  - symptom: You get round but topple off the top.
    correction: Turn your wrists earlier and tighten your grip as soon as you see the wall ahead.
    remedialSkillId: bar-stride-support
safetyNote: Check that nobody is behind you, and keep both thumbs round the bar while your coach guides you round.
requiresInstructor: true
quiz:
  - prompt: What do you do just before you fall back?
    options: [Sink onto the bar, Push up tall, Curl up]
    correctIndex: 1
    reason: The taller you start, the more speed the fall gives you.
  - prompt: Which part of you goes backwards first?
    options: [Your seat, Your back heel, Your shoulders]
    correctIndex: 2
    reason: Shoulders that lead make a wide circle and keep your hips in.
  - prompt: Where does the bar stay during the circle?
    options: [Against your front thigh, Behind your front knee, Against your ribs]
    correctIndex: 0
    reason: Turning round the thigh is what makes it a stride circle.
  - prompt: What are your arms like as you fall?
    options: [Bent to your chest, Long and straight, Soft and loose]
    correctIndex: 1
    reason: Bent arms shrink the circle and steal your speed.
  - prompt: When do your wrists move on top of the bar?
    options: [As your chest comes up, As you begin to fall back, When you have stopped]
    correctIndex: 0
    reason: They need to be there in time to catch your weight.
