name: Clear hip circle
japaneseName: 後方浮き支持回転
japaneseReading: こうほううきしじかいてん
taskGroup: backward-hip-circles
position: 8
stage: secondary
preparatorySkillIds: [bar-straight-leg-back-hip-circle]
explanation: >-
  In this circle your hips never touch the bar. Cast high, and as your body swings down, drop your
  shoulders back fast. Hold a hollow shape, with your tummy in and your back gently rounded like a
  dish. Straight arms keep a gap between the bar and your thighs. The quick drop gives you enough
  speed to rise on the other side. When you feel light, flick your wrists on top and push down
  into a support with your body clear.
keyPoints:
  - text: Cast until your body is level with the floor.
    keyframe: cast
  - text: Drop your shoulders back before your hips reach the bar.
    keyframe: shoulders back
  - text: Stay hollow, with a gap between you and the bar.
    keyframe: hollow
  - text: Flick your wrists on top as you rise.
    keyframe: turn wrists
  - text: Push down and hold your hips off the bar.
    keyframe: clear support
feelCues: ['Fast drop, light rise', Mind the gap, Curved like a dish]
commonMistakes:
  - symptom: Your hips hit the bar on the way down.
    correction: Start the shoulder drop sooner and keep pushing the bar away from your thighs.
    remedialSkillId: bar-straight-leg-back-hip-circle
  - symptom: Your back arches and you swing out under the bar.
    correction: Watch your toes and pull your ribs in until you begin to rise.
    remedialSkillId: bar-underswing-dismount
safetyNote: The bar pulls hard on your hands at the bottom. Dry or chalk them, and only try this over a thick mat with your coach holding you.
requiresInstructor: true
quiz:
  - prompt: What does "clear" mean in this skill?
    options: [Your hips stay off the bar, Your hands come off the bar, Your feet miss the mat]
    correctIndex: 0
    reason: Only your hands touch the bar during the circle.
  - prompt: Which shape do you hold underneath?
    options: [Deeply arched, Hollow, Tightly tucked]
    correctIndex: 1
    reason: A firm dish shape stops your hips from sagging away.
  - prompt: How do your shoulders go back?
    options: ['Slowly, on bent arms', One at a time, 'Fast, on straight arms']
    correctIndex: 2
    reason: The speed of the drop is what lifts you afterwards.
  - prompt: When do you flick your wrists?
    options: [Right at the very bottom, In the cast, As you feel light]
    correctIndex: 2
    reason: Your hands slide easily when little weight is on them.
  - prompt: Why do you cast high?
    options: [To gain speed, To give your hands a rest, To go slower]
    correctIndex: 0
    reason: A longer fall makes a stronger circle.
