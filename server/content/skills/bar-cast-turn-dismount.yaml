name: Cast dismount with turn
japaneseName: 後ろ振り跳びひねり下り
japaneseReading: うしろふりとびひねりおり
taskGroup: backward-hip-circles
position: 6
stage: secondary
preparatorySkillIds: [bar-cast-off]
explanation: >-
  Swing your legs forward under the bar, then drive them back and up into a cast. At the top there
  is a moment when you feel light. Push the bar away just then, and let one shoulder lead you into a
  turn. Stay long with your legs together, because a narrow body twists easily. Look for the mat and
  finish turning before your feet arrive. Begin with a quarter turn, then build up to the half turn
  in the video.
keyPoints:
  - text: Swing your legs under with your shoulders forward.
    keyframe: legs forward
  - text: From the top of the cast, push away on straight arms.
    keyframe: push away
  - text: Turn with a long body and your legs together.
    keyframe: turn
  - text: Finish the turn in the air, then bend your knees.
    keyframe: land
feelCues: ['Up, push, turn', Light at the top, Twirl like a pencil]
commonMistakes:
  - symptom: You land very close to the bar.
    correction: Wait until your hips are high, then push hard through both hands.
    remedialSkillId: bar-cast-off
  - symptom: You are still twisting when your feet touch down.
    correction: Go back to a smaller turn, and add more only when your cast is higher.
    remedialSkillId: bar-cast-off
safetyNote: Landing in mid-twist can hurt your knees and ankles. Let your coach choose how far you turn, and keep the mat behind you clear.
requiresInstructor: true
quiz:
  - prompt: When do you push away from the bar?
    options: [As your legs swing forward, At the top of the cast, On the way down]
    correctIndex: 1
    reason: Pushing from the highest point gives you most time to turn.
  - prompt: Which shape twists most easily?
    options: ['Wide, like a star', Folded in half, 'Long, with legs together']
    correctIndex: 2
    reason: The narrower you are, the less effort a twist takes.
  - prompt: When should the turn be complete?
    options: [In the air, As your knees bend, After you land]
    correctIndex: 0
    reason: Feet that land still turning can twist your knees.
  - prompt: What are your elbows like for the push?
    options: [Bent to your ribs, Straight, Floppy]
    correctIndex: 1
    reason: Straight arms send you safely clear of the bar.
  - prompt: Which turn do you learn first?
    options: [A quarter turn, A three-quarter turn, A full turn]
    correctIndex: 0
    reason: A small turn lets you practise a steady landing.
