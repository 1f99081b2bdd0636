name: Straight-leg front hip circle
japaneseName: 前方伸膝支持回転
japaneseReading: ぜんぽうしんしつしじかいてん
taskGroup: forward-hip-circles
position: 6
stage: elementary-5-6
preparatorySkillIds: [bar-front-hip-circle]
explanation: >-
  This circle keeps your knees locked from start to finish. Press high, with the bar on your
  thighs, and tip forward in one stretched piece like a falling tree. Straight legs are harder to
  turn, so you need all the speed that the fall can give. When your head is under the bar, snap
  your chest towards your legs. This folded shape is a pike. Shift your wrists on top while you
  are still folded, then open out into support.
keyPoints:
  - text: Press high so that the bar is on your thighs.
    keyframe: tall support
  - text: Tip forward, stretched from head to toes.
    keyframe: fall long
  - text: Snap into a pike with your knees locked.
    keyframe: pike
  - text: Shift your wrists on top before you unfold.
    keyframe: turn wrists
feelCues: [Fall like a tree, Chase my legs, 'Stretch, snap, press']
commonMistakes:
  - symptom: Your knees bend as you come up.
    correction: Tighten your thighs, point your toes and get your speed from a longer fall.
    remedialSkillId: bar-front-support
  - symptom: You pike too soon and stop underneath the bar.
    correction: Hold the stretch until your head points at the mat, then fold in one quick move.
    remedialSkillId: bar-front-hip-circle
safetyNote: Learn the tucked circle first. Your coach sets the bar so that straight legs clear the mat, and stays within reach.
requiresInstructor: true
quiz:
  - prompt: What do your knees do in this circle?
    options: [Bend at the bottom, Stay locked, Bend near the end]
    correctIndex: 1
    reason: Only your hips and back fold to speed you up.
  - prompt: Where is the bar just before you fall?
    options: [Against your ribs, On your thighs, At your knees]
    correctIndex: 1
    reason: Starting high puts more of your weight beyond the bar.
  - prompt: What is a pike?
    options: [A ball with bent knees, An arch with your head back, A hip fold with straight legs]
    correctIndex: 2
    reason: Your chest moves towards your legs while they stay long.
  - prompt: Why does the fall need to be so stretched?
    options: [Long legs need more speed, It keeps your hands from moving, It slows you down]
    correctIndex: 0
    reason: A piked body is harder to spin than a tucked one.
  - prompt: When do your wrists shift on top?
    options: [While you are folded, After you have opened out, Before you fall]
    correctIndex: 0
    reason: Opening first would drop you back under the bar.
