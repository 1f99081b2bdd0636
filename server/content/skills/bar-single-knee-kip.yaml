name: Single-knee kip
japaneseName: 膝掛け上がり
japaneseReading: ひざかけあがり
taskGroup: forward-leg-circles
position: 3
stage: elementary-5-6
preparatorySkillIds:
  [bar-single-knee-swing-up, bar-monkey-hang, bar-single-knee-swing, bar-skin-the-cat]
explanation: >-
  This takes you from the floor to the top of the bar in one swing. Hold on with straight arms and
  run underneath until your body is stretched out on the far side. Push off and lift both legs. As
  you begin to swing back, pass one foot between your hands and hook that knee. Sweep your other
  leg down and press the bar towards your hips. The return swing does most of the lifting, so
  timing matters more than strength.
keyPoints:
  - text: Run under the bar, hanging from straight arms.
    keyframe: run under
  - text: Stretch right out, then lift both legs.
    keyframe: legs up
  - text: Pass one foot between your hands and hook on the way back.
    keyframe: hook knee
  - text: Press the bar down while your free leg sweeps.
    keyframe: press down
feelCues: ['Run, stretch, hook, up', Wait for the swing back, Post my foot through]
commonMistakes:
  - symptom: Your knee hooks but you are left hanging under the bar.
    correction: Run further through and wait for the swing to turn back before you hook.
    remedialSkillId: bar-single-knee-swing-up
  - symptom: Your foot knocks the bar instead of going through.
    correction: Lift your hips and bring your knee close to your chest first.
    remedialSkillId: bar-skin-the-cat
safetyNote: Clear the mat on both sides, and practise passing your foot through slowly with your coach before you add the run.
requiresInstructor: true
quiz:
  - prompt: How are your arms as you run under?
    options: [Straight, Half bent, Crossed]
    correctIndex: 0
    reason: Long arms let your body travel far enough to swing back.
  - prompt: When do you lift your legs?
    options: [Before your first step, As you reach the bar, After the full stretch]
    correctIndex: 2
    reason: Lifting too soon cuts the swing short.
  - prompt: Where does your hooking foot go?
    options: [Outside one hand, Between your hands, Flat on top of the bar]
    correctIndex: 1
    reason: With a hand on each side of the knee you stay balanced.
  - prompt: When does your knee hook the bar?
    options: [On the way forwards, Once you are still, On the swing back]
    correctIndex: 2
    reason: The return swing is what carries you upwards.
  - prompt: What do your hands do to bring you up?
    options: [Press the bar down, Pull it to your chin, Slide wide apart]
    correctIndex: 0
    reason: Pressing down raises your shoulders above your hands.
