name: Tucked forward roll down
japaneseName: 前に回って下りる
japaneseReading: まえにまわっておりる
taskGroup: rotation-drills
position: 2
stage: elementary-1-2
preparatorySkillIds: [bar-hip-hang]
explanation: >-
  This is your first way to go right round the bar. From front support, look at your tummy and bend
  your knees, so that you curl round the bar like a hedgehog. Let yourself tip forward slowly. You
  will be upside down for a moment, and your hands keep you safe. Stay curled with your elbows bent
  while your bottom comes down. The slower you go, the stronger you get. Open your hands only when
  both feet are on the mat, right underneath you.
keyPoints:
  - text: Look at your tummy and curl round the bar.
    keyframe: curl up
  - text: Keep a firm hold as you turn upside down.
    keyframe: upside down
  - text: Stay in a ball and come down slowly on bent arms.
    keyframe: lower slowly
  - text: Feel your weight on both feet before you let go.
    keyframe: feet down
feelCues: [Curl like a hedgehog, Slow motion, 'Hold, hold, hold']
safetyNote: Going upside down can make you want to let go, so have your coach beside you with a hand on your wrist.
requiresInstructor: true
quiz:
  - prompt: Where do you look as you tip forward?
    options: [Up at the ceiling, At your tummy, At a friend]
    correctIndex: 1
    reason: Tucking your chin makes your whole back round.
  - prompt: How fast should you turn?
    options: [Slowly, As fast as you can, 'Fast, then stop']
    correctIndex: 0
    reason: A gentle turn lets you place your feet softly.
  - prompt: What tells you that it is safe to let go?
    options: [Your head is underneath, Your knees are over, Both feet are on the mat]
    correctIndex: 2
    reason: Your legs can take your weight only after they have landed.
