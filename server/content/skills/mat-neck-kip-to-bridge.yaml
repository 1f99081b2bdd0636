name: Neck kip to bridge
japaneseName: はねてブリッジ
japaneseReading: はねてぶりっじ
taskGroup: support-and-inversion-drills
position: 12
stage: elementary-3-4
preparatorySkillIds: [mat-candlestick, mat-bridge]
explanation: >-
  This drill teaches the flick of a neckspring without having to stand up. Lie on your shoulders
  with your hips high and your straight legs over your face. Put your palms by your ears. Let your
  hips rock away a tiny bit, then flick your legs up and over. Their speed makes your body light
  for a moment, and that is when you push. Your hands stay on the mat, your feet land, and you are
  in a bridge. Your back never touches down on the way.
keyPoints:
  - text: Start folded on your shoulders, hips high and palms planted.
    keyframe: pike
  - text: Flick both legs up and away from your face.
    keyframe: flick
  - text: Push with your arms while your legs are still flying.
    keyframe: push
  - text: Catch yourself in a high bridge.
    keyframe: bridge
feelCues: ['Fold, flick, freeze', Legs pull me up, Push when I feel light]
commonMistakes:
  - symptom: Your hips roll down first and your back slaps the mat.
    correction: Begin with your bottom higher and aim your toes up before over.
    remedialSkillId: mat-candlestick
safetyNote: >-
  Work on a soft mat with your coach's hand under your back. You need a strong bridge before you
  add the flick.
requiresInstructor: true
quiz:
  - prompt: Where are your hips at the start?
    options: [Up high, Flat on the mat, Twisted to one side]
    correctIndex: 0
    reason: High hips are already halfway to the bridge.
  - prompt: When do you push with your arms?
    options: [Before the flick, While your legs fly, After both feet have landed]
    correctIndex: 1
    reason: Flying legs take weight off your arms, so pushing is easier.
  - prompt: What do your hands do as you land?
    options: [Reach forward, Hold your hips, Stay on the mat]
    correctIndex: 2
    reason: They become one end of your bridge.
