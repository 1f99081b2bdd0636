name: Straddle travel and push off
japaneseName: 支持でまたぎ下り
japaneseReading: しじでまたぎおり
taskGroup: vault-drills
position: 4
stage: elementary-1-2
preparatorySkillIds: [vault-straddle-on]
explanation: >-
  This is the ending of a straddle vault, without the run. Sit astride the box and put your hands
  flat in front of you. Lean until your shoulders are past your hands, and feel your bottom lift
  and swing forward. Travel like this until your hands reach the far end. Lean once more and push
  the box away behind you. Your legs slip past the end, and you close them to land on the mat.
keyPoints:
  - text: Lean on straight arms to lift your bottom along.
    keyframe: travel
  - text: Move your hands to the very end.
    keyframe: hands at end
  - text: Take your shoulders past your hands and push back.
    keyframe: push
  - text: Snap your feet together and land low.
    keyframe: soft landing
feelCues: ['Lean, lift, slide', Nose past my fingers, Leave the box behind]
safetyNote: >-
  Let go as your legs pass your hands, or you may sit on your wrists. Your coach waits at the end
  of the box.
requiresInstructor: true
quiz:
  - prompt: What makes your bottom lift?
    options: [Leaning past your hands, Leaning back, Kicking the box with your heels]
    correctIndex: 0
    reason: Your weight moves from your seat onto your arms.
  - prompt: Where are your hands for the last push?
    options: [Behind your back, At the far end, On your knees]
    correctIndex: 1
    reason: From the end, one push takes you clear.
  - prompt: What do your hands do as your legs pass them?
    options: [Grip tighter, Cross over, Let go]
    correctIndex: 2
    reason: Holding on would trap your wrists underneath you.
