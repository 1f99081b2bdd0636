name: Backward tuck circle
japaneseName: かかえ込み後ろ回り
japaneseReading: かかえこみうしろまわり
taskGroup: backward-hip-circles
position: 2
stage: elementary-3-4
preparatorySkillIds: [bar-forward-tuck-circle, bar-hip-hang, bar-tucked-hip-hang-swing]
explanation: >-
  From front support, swing your legs back and then sweep them under the bar. As your hips fold,
  reach over the bar and catch the backs of your thighs. Your arms now lock the bar against your
  body. Drop your shoulders back and pull your knees after them, rolling round in a tight ball.
  The swing of your legs gives you the speed, and staying small keeps it. When your chest comes
  up, take hold of the bar again.
keyPoints:
  - text: Sweep your legs under the bar and fold at the hips.
    keyframe: legs under
  - text: Catch your thighs, with your elbows over the bar.
    keyframe: hold thighs
  - text: Drop your shoulders back and stay in a ball, chin in.
    keyframe: shoulders back
  - text: Wait for your chest to rise, then grip the bar.
    keyframe: catch bar
feelCues: ['Swing, hug, roll', Knees chase my nose, Bar locked in]
commonMistakes:
  - symptom: The bar slides out of your hips as you tip back.
    correction: Get a firm hold of your thighs first, with both elbows hooked over the bar.
    remedialSkillId: bar-tucked-hip-hang-swing
  - symptom: You get stuck with your head down.
    correction: Start with a bigger leg swing, and pull your heels in as your shoulders drop.
    remedialSkillId: bar-assisted-pullover
safetyNote: You go backwards without gripping the bar, so your coach must support your back every time while you learn. Use a bar pad and a thick mat.
requiresInstructor: true
quiz:
  - prompt: Where does the speed for this circle come from?
    options: [Your leg swing, A pull with your arms, Your neck]
    correctIndex: 0
    reason: Legs that sweep under the bar start the backward turn.
  - prompt: What must happen before you tip right back?
    options: [Your hands hold your thighs, Your knees go straight, Your feet touch the mat]
    correctIndex: 0
    reason: Without that hug, nothing keeps you on the bar.
  - prompt: What shape do you keep on the way round?
    options: [A straight line, A ball, An arch]
    correctIndex: 1
    reason: Staying small stops the spin from dying away.
  - prompt: Where is your chin as your shoulders drop?
    options: [Pointing at the ceiling, Sideways, Tucked in]
    correctIndex: 2
    reason: A head thrown back pulls your ball shape open.
  - prompt: When do your hands go back to the bar?
    options: [While your back faces the mat, Upside down, After your chest rises]
    correctIndex: 2
    reason: By then the bar is underneath you and takes your weight.
