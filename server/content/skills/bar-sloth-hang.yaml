name: Sloth hang
japaneseName: ぶたの丸焼き
japaneseReading: ぶたのまるやき
taskGroup: hanging-drills
position: 2
stage: elementary-1-2
preparatorySkillIds: [bar-monkey-hang]
explanation: >-
  A sloth hangs along its branch, and so will you. Get under a low bar, looking along it, and hold
  on with one hand from each side. Lift one leg and lay it over the bar. Bring the other up from
  the opposite side so that your legs cross. Now your back faces the mat, and your arms and legs
  share the work. Keep your chin in and breathe slowly. To come down, take your legs off one at a
  time.
keyPoints:
  - text: Hold on from both sides, one hand ahead of the other.
    keyframe: hands ready
  - text: Lay one leg over the bar first.
    keyframe: one leg
  - text: Cross the other leg over and look at the bar.
    keyframe: cross legs
  - text: Bring your feet down while your hands still hold on.
    keyframe: feet first
feelCues: [Hug the branch, Lying in a hammock, Slow and sleepy]
safetyNote: Use a low bar with a mat under your back and your coach nearby, and never let your hands go first.
requiresInstructor: true
quiz:
  - prompt: Which way does your body lie in a sloth hang?
    options: [Along the bar, Across the bar, On top of it]
    correctIndex: 0
    reason: Lying lengthwise lets both hands and both legs reach the bar.
  - prompt: What keeps your legs up?
    options: [Pointing your toes hard, Kicking fast, Crossing them over]
    correctIndex: 2
    reason: Crossed legs hook on from both sides and cannot roll off easily.
  - prompt: What comes off the bar first?
    options: [Both hands, Your legs, One hand]
    correctIndex: 1
    reason: Your hands keep your head and back off the mat until you stand.
