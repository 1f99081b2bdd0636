name: Tucked hip-hang swing
japaneseName: かかえ込み振り
japaneseReading: かかえこみふり
taskGroup: hanging-drills
position: 7
stage: elementary-3-4
preparatorySkillIds: [bar-hip-hang]
explanation: >-
  Start folded over the bar in a hip hang. Reach under the bar and hold the backs of your thighs,
  with your elbows touching the bar. Now it is locked between your hips and your arms. Stretch
  your knees as your head goes down, and bend them as your head comes up. You will rock like a
  roly-poly toy that always comes upright again. Keep your back round and let your lower legs set
  the beat. Let the rocking fade before you move your hands.
keyPoints:
  - text: Hold behind your thighs with your elbows on the bar.
    keyframe: hold thighs
  - text: Stretch your knees as your head dips.
    keyframe: straighten
  - text: Bend them as your head rises.
    keyframe: bend
  - text: Slow down, then put your hands back on the bar.
    keyframe: hands back
feelCues: ['Stretch, bend, stretch, bend', A roly-poly toy, Elbows stuck on]
safetyNote: Pad the bar if it hurts your hips, have your coach next to you, and never release your thighs while you rock.
requiresInstructor: true
quiz:
  - prompt: What do your hands hold while you rock?
    options: [The fronts of your ankles, The bar, Your thighs]
    correctIndex: 2
    reason: Holding your legs closes a ring round the bar.
  - prompt: Where are your elbows?
    options: [Touching the bar, Out wide like wings, By your ears]
    correctIndex: 0
    reason: They stop the bar from slipping out of your hip crease.
  - prompt: What keeps the rocking going?
    options:
      [Shaking your head about, Bending and stretching your knees, Opening and closing your legs]
    correctIndex: 1
    reason: Your lower legs shift your weight from one side to the other.
