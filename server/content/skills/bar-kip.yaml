name: Kip
japaneseName: け上がり
japaneseReading: けあがり
taskGroup: forward-leg-circles
position: 6
stage: secondary
preparatorySkillIds: [bar-single-leg-kip]
explanation: >-
  A kip turns a swing under the bar into a support on top of it. It needs good timing more than
  strong arms. Glide forward until your body is stretched right out. As the swing turns round, fold
  and bring your ankles to the bar. While you swing back, slide the bar up your legs as if you were
  pulling on trousers, and press it down with straight arms. Coming closer to the bar speeds up
  your swing, and that carries your shoulders over the top.
keyPoints:
  - text: Glide all the way out to a full stretch.
    keyframe: full stretch
  - text: Fold quickly and bring your ankles to the bar.
    keyframe: ankles to bar
  - text: Slide the bar up your legs as you swing back.
    keyframe: slide
  - text: Press down with straight arms and lean over the bar.
    keyframe: press down
feelCues: [Pull on my trousers, 'Out, toes, press', Wait for the swing to come back]
commonMistakes:
  - symptom: You lift your feet early and the swing dies.
    correction: Feel your hips open at the far end before you fold.
    remedialSkillId: bar-single-knee-kip
  - symptom: Your legs kick away from the bar and you drop.
    correction: Aim your toes at the ceiling and keep the bar brushing your legs.
    remedialSkillId: bar-single-leg-kip
safetyNote: Learn with your coach supporting your back, and keep your face clear of the bar as you rise.
requiresInstructor: true
quiz:
  - prompt: What shape are you at the far end of the glide?
    options: [Tucked up, Stretched out, Folded in half]
    correctIndex: 1
    reason: A full stretch gives you the biggest swing back.
  - prompt: Which part do you bring to the bar first?
    options: [Your ankles, Your chin, Your stomach]
    correctIndex: 0
    reason: The bar then has the whole length of your legs to slide along.
  - prompt: When does the bar slide up your legs?
    options: [As you glide forward, After you stop, As you swing back]
    correctIndex: 2
    reason: The return swing is what lifts you.
  - prompt: What do your arms do as you rise?
    options: [Press down straight, Bend for a chin-up, Hang loosely]
    correctIndex: 0
    reason: Pressing brings the bar to your hips and your shoulders above it.
  - prompt: What matters most in a kip?
    options: [A bendy back, A high jump, Good timing]
    correctIndex: 2
    reason: At the right moment the swing does most of the work.
