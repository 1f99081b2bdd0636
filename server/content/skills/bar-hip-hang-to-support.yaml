name: Hip hang to front support
japaneseName: ふとん干しから支持
japaneseReading: ふとんほしからしじ
taskGroup: support-drills
position: 4
stage: elementary-3-4
preparatorySkillIds: [bar-hip-hang]
explanation: >-
  Hang folded over the bar like a blanket on a washing line. Reach up and grip the bar on each
  side of your hips. Now roll your wrists round until they are on top, and lift your head and
  chest. Keep your legs long and low, because their weight helps to tip you up. Press your arms
  straight, then fold slowly down and do it again. Many circles on the bar end with just this
  move.
keyPoints:
  - text: Grip the bar on both sides of your hips.
    keyframe: grip
  - text: Roll your wrists on top as your chest lifts.
    keyframe: turn wrists
  - text: Press up until your arms are straight.
    keyframe: front support
  - text: Fold down slowly, ready to go again.
    keyframe: fold down
feelCues: [Rev the motorbike, 'Heavy legs, light chest']
safetyNote: Wrap a pad round the bar if it hurts your hips, and take a rest as soon as you feel dizzy.
requiresInstructor: true
quiz:
  - prompt: Where do your hands take the bar?
    options: [As far apart as they go, Beside your hips, Crossed over]
    correctIndex: 1
    reason: Hands close to your body can press you straight up.
  - prompt: What comes before pressing your arms straight?
    options: [Rolling your wrists on top, Kicking your heels up, Letting go of the bar]
    correctIndex: 0
    reason: Wrists that hang under the bar cannot push.
  - prompt: Where do your legs stay as your chest rises?
    options: [Above the bar, Tucked to your chest, Low]
    correctIndex: 2
    reason: They weigh down one side so that the other comes up.
